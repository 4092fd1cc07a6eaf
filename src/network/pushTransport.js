import { getJitteredBackoffDelayMs } from "@vardkase/domain/backoff.js";
import { SECOND_MS } from "@vardkase/domain/time.js";

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
// The relay sends a heartbeat every 45 s.
const HEARTBEAT_TIMEOUT_MS = 60 * SECOND_MS;

function parseMessage(text) {
  try {
    const message = JSON.parse(text);
    return typeof message?.type === "string" ? message : null;
  } catch {
    return null;
  }
}

/**
 * The PushTransport over the relay's WebSocket. It is connected while at least one topic is
 * subscribed. The relay answers a subscription with the topic's snapshot, so a reconnection
 * needs no cursor.
 */
export function createPushTransport({
  relayUrl,
  WebSocket,
  connectivity,
  appState,
  notifications,
}) {
  const url = `${relayUrl.replace(/^http/, "ws")}/v1/push`;
  const topics = new Set();
  const handlers = new Set();
  let socket = null;
  let lastMessageAt = null;
  let failureCount = 0;
  // One timer serves as the connect timeout, the heartbeat timeout and the retry delay.
  let timer = null;
  let stopWatchingDevice = null;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendTopicMessage(type, topicList) {
    if (topicList.length > 0 && socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify({ type, topics: topicList }));
    }
  }

  function disconnect() {
    clearTimeout(timer);
    lastMessageAt = null;
    if (socket === null) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleRetry() {
    disconnect();
    failureCount += 1;
    setTimer(connect, getJitteredBackoffDelayMs(failureCount));
  }

  function handleOpen() {
    sendTopicMessage("subscribe", [...topics]);
    // A relay without data sends nothing before its first heartbeat.
    setTimer(scheduleRetry, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    const message = parseMessage(data);
    if (message === null) return;
    failureCount = 0;
    lastMessageAt = Date.now();
    setTimer(connect, HEARTBEAT_TIMEOUT_MS);
    handlers.forEach((handler) => handler(message));
  }

  function connect() {
    disconnect();
    socket = new WebSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    // An error event is always followed by a close event.
    socket.onclose = scheduleRetry;
    setTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
  }

  // Timers do not run while the phone sleeps, so the heartbeat timeout can be overdue.
  function isConnectionLost() {
    const isOverdue =
      lastMessageAt !== null &&
      Date.now() - lastMessageAt > HEARTBEAT_TIMEOUT_MS;
    return socket === null || isOverdue;
  }

  function watchDevice() {
    let wasOnline = true;
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline && !wasOnline) connect();
      wasOnline = isOnline;
    });
    const unsubscribeAppState = appState.subscribe((isForeground) => {
      if (isForeground && isConnectionLost()) connect();
    });
    return () => {
      unsubscribeConnectivity();
      unsubscribeAppState();
    };
  }

  function subscribe(topicList) {
    const addedTopics = topicList.filter((topic) => !topics.has(topic));
    addedTopics.forEach((topic) => topics.add(topic));
    if (stopWatchingDevice === null && topics.size > 0) {
      stopWatchingDevice = watchDevice();
      connect();
    } else {
      sendTopicMessage("subscribe", addedTopics);
    }
  }

  function unsubscribe(topicList) {
    const removedTopics = topicList.filter((topic) => topics.has(topic));
    removedTopics.forEach((topic) => topics.delete(topic));
    if (topics.size > 0) {
      sendTopicMessage("unsubscribe", removedTopics);
      return;
    }
    stopWatchingDevice?.();
    stopWatchingDevice = null;
    failureCount = 0;
    disconnect();
  }

  return {
    subscribe,
    unsubscribe,
    /** Calls `handler` with each snapshot and heartbeat, until the returned function is called. */
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    getPermissionState: () => notifications.getPermissionState(),
  };
}
