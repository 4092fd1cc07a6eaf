import { once } from "node:events";
import { WebSocket } from "ws";
import { waitUntil } from "./waitUntil.js";

export function getPushUrl(relayUrl) {
  return `${relayUrl.replace(/^http/, "ws")}/v1/push`;
}

/** Connects to a relay's /v1/push, subscribes to `topics` and records every message. */
export async function connectPushClient(
  relayUrl,
  topics = [],
  socketOptions = {},
) {
  const socket = new WebSocket(getPushUrl(relayUrl), socketOptions);
  const messages = [];
  let closeEvent = null;
  socket.on("message", (data) => messages.push(JSON.parse(data)));
  socket.on("close", (code, reason) => {
    closeEvent = { code, reason: reason.toString() };
  });
  await once(socket, "open");

  const sendMessage = (message) => socket.send(JSON.stringify(message));
  const getSnapshots = (topic) =>
    messages.filter((message) => message.topic === topic);
  /** Resolves to the first snapshot of `topic`, past or future, that satisfies `isMatch`. */
  const waitForSnapshot = (topic, isMatch = () => true) =>
    waitUntil(() => getSnapshots(topic).find(isMatch));
  if (topics.length > 0) sendMessage({ type: "subscribe", topics });

  return {
    socket,
    messages,
    sendMessage,
    getSnapshots,
    waitForSnapshot,
    /** Resolves to the first snapshot that holds `message`, an Alert or a Cancel of the stub's. */
    waitForVma: (message) =>
      waitForSnapshot("vma", ({ items }) =>
        items.some(({ id }) => id === `vma:${message.identifier}`),
      ),
    /** Resolves to `{ code, reason }`. */
    waitForClose: () => waitUntil(() => closeEvent),
    close: () => socket.terminate(),
  };
}
