import { SECOND_MS } from "@vardkase/domain/time.js";
import { createEmitter } from "./services/createEmitter";
import { createVma, createWeatherWarning } from "./testing/fixtures";

export const SCRIPT_INTERVAL_MS = 3 * SECOND_MS;

/** A yellow weather warning, the same warning raised to orange, then a VMA, all for Sundsvall. */
const SCRIPT = [
  ["weather", () => createWeatherWarning({ level: "yellow" })],
  ["weather", () => createWeatherWarning({ level: "orange" })],
  ["vma", () => createVma()],
];

/** A PushTransport that sends the snapshots of the fixture `relay` when it is told to. */
export function createFakePush({ notifications, relay }) {
  const emitter = createEmitter();
  const topics = new Set();

  /** Sends the current snapshot of `topic`, if the app subscribes to it. */
  function publish(topic) {
    if (topics.has(topic)) emitter.emit(relay.getSnapshot(topic));
  }

  /** Publishes one step of SCRIPT every SCRIPT_INTERVAL_MS. */
  function playScript() {
    SCRIPT.forEach(([topic, createItem], index) =>
      setTimeout(
        () => {
          relay.setItems(topic, [createItem()]);
          publish(topic);
        },
        (index + 1) * SCRIPT_INTERVAL_MS,
      ),
    );
  }

  return {
    subscribe: (topicList) => topicList.forEach((topic) => topics.add(topic)),
    unsubscribe: (topicList) =>
      topicList.forEach((topic) => topics.delete(topic)),
    onMessage: emitter.subscribe,
    getPermissionState: () => notifications.getPermissionState(),
    topics,
    emit: emitter.emit,
    publish,
    playScript,
  };
}
