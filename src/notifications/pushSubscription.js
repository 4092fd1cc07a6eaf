import {
  getSubscribedTopics,
  KIND_BY_TOPIC,
} from "@vardkase/domain/notifications/rules.js";
import { watchStores } from "./watchStores";

const ALL_TOPICS = Object.keys(KIND_BY_TOPIC);
// Home shows these whatever notifies.
const FOREGROUND_TOPICS = ["vma", "weather"];

function selectTopics(stores) {
  const subscribedTopics = getSubscribedTopics(stores.settings.getState());
  if (stores.device.getState().isForeground) {
    return [...new Set([...FOREGROUND_TOPICS, ...subscribedTopics])];
  }
  const { serviceState } = stores.delivery.getState();
  return serviceState === "running" ? subscribedTopics : [];
}

/** Subscribes the PushTransport to the topics that the app needs, and stores their snapshots. */
export function followPushTopics({ services: { push }, stores, datasets }) {
  function setTopics(topics) {
    // Subscribing first keeps the socket open while one topic replaces another.
    push.subscribe(topics);
    push.unsubscribe(ALL_TOPICS.filter((topic) => !topics.includes(topic)));
    stores.delivery.setState({ subscribedAt: Date.now() });
  }

  const stopListening = push.onMessage((message) => {
    stores.delivery.setState({ lastMessageAt: Date.now() });
    if (message.type !== "snapshot") return;
    // A malformed snapshot changes nothing, and the next poll reads the same dataset.
    datasets.applySnapshot(message).catch(() => {});
  });
  const stopWatching = watchStores(
    [stores.settings, stores.device, stores.delivery],
    () => selectTopics(stores),
    setTopics,
  );

  return () => {
    stopListening();
    stopWatching();
    setTopics([]);
  };
}
