import { WebSocket, WebSocketServer } from "ws";
import { getTextFrame } from "./frames.js";
import {
  CLOSE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_BUFFERED_BYTES,
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_MESSAGE_BYTES,
} from "./limits.js";
import { parseClientMessage } from "./parseClientMessage.js";

const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;

/** Heartbeats go to one group at a time, so that they never hold up a VMA for long. */
const HEARTBEAT_GROUP_COUNT = 45;

class Connection extends WebSocket {
  frameCount = 0;
  isPongPending = false;
  heartbeatGroup = null;
  tcpSocket = null;
}

/** Returns the WebSocket side of /v1/push for `topics`, a Map from name to Topic. */
export function createPushServer({
  topics,
  maxConnections,
  metrics,
  heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS,
}) {
  const subscribersByTopic = new Map(
    [...topics.keys()].map((name) => [name, new Set()]),
  );
  const heartbeatGroups = Array.from(
    { length: HEARTBEAT_GROUP_COUNT },
    () => new Set(),
  );
  let groupIndex = 0;
  let connectionCount = 0;

  const server = new WebSocketServer({
    noServer: true,
    path: "/v1/push",
    WebSocket: Connection,
    clientTracking: false,
    perMessageDeflate: false,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });

  function rejectConnection(connection, reason) {
    if (connection.readyState !== WebSocket.OPEN) return;
    metrics.pushRejections.inc({ reason });
    connection.close(POLICY_VIOLATION, reason);
  }

  function sendFrame(connection, frame) {
    if (connection.readyState !== WebSocket.OPEN) return;
    if (connection.tcpSocket.writableLength > MAX_BUFFERED_BYTES) {
      rejectConnection(connection, "slowReader");
    } else {
      connection.tcpSocket.write(frame);
    }
  }

  /** Counts a frame from the client and returns whether it should be processed. */
  function admitFrame(connection) {
    connection.frameCount += 1;
    if (connection.frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      rejectConnection(connection, "tooManyFrames");
    }
    return connection.readyState === WebSocket.OPEN;
  }

  function subscribe(connection, name) {
    const topic = topics.get(name);
    // The snapshot is read first: reading it can broadcast, which would send it twice.
    if (topic.hasData) sendFrame(connection, getTextFrame(topic.getSnapshot()));
    subscribersByTopic.get(name).add(connection);
  }

  // The listeners use `this`, so that no connection needs closures of its own.
  function handleMessage(data, isBinary) {
    if (!admitFrame(this)) return;
    const message = isBinary ? null : parseClientMessage(data);
    if (message === null) {
      rejectConnection(this, "invalidMessage");
      return;
    }
    // An unknown topic is ignored, so that a newer app still gets the others.
    for (const [name, subscribers] of subscribersByTopic) {
      if (!message.topics.includes(name)) continue;
      if (message.type === "subscribe") subscribe(this, name);
      else subscribers.delete(this);
    }
  }

  function handlePing() {
    admitFrame(this);
  }

  function handlePong() {
    admitFrame(this);
    this.isPongPending = false;
  }

  /** ws closes the connection itself after an oversized or malformed frame. */
  function handleError() {
    metrics.pushRejections.inc({ reason: "invalidFrame" });
  }

  function handleClose() {
    for (const subscribers of subscribersByTopic.values())
      subscribers.delete(this);
    this.heartbeatGroup.delete(this);
    connectionCount -= 1;
    metrics.pushConnections.set(connectionCount);
  }

  function addConnection(connection, request) {
    connection.tcpSocket = request.socket;
    connection.heartbeatGroup = heartbeatGroups[groupIndex];
    connection.heartbeatGroup.add(connection);
    connectionCount += 1;
    metrics.pushConnections.set(connectionCount);
    connection
      .on("message", handleMessage)
      .on("ping", handlePing)
      .on("pong", handlePong)
      .on("error", handleError)
      .on("close", handleClose);
  }

  function sendHeartbeats() {
    groupIndex = (groupIndex + 1) % HEARTBEAT_GROUP_COUNT;
    const heartbeat = getTextFrame(
      Buffer.from(
        JSON.stringify({ type: "heartbeat", sentAt: new Date().toISOString() }),
      ),
    );
    for (const connection of heartbeatGroups[groupIndex]) {
      if (connection.isPongPending) {
        rejectConnection(connection, "noPong");
        continue;
      }
      connection.frameCount = 0;
      connection.isPongPending = true;
      connection.ping();
      sendFrame(connection, heartbeat);
    }
    // An item can expire between two polls.
    if (groupIndex === 0) topics.forEach((topic) => topic.refresh());
  }

  for (const [name, topic] of topics) {
    topic.on("change", (snapshot) => {
      const frame = getTextFrame(snapshot);
      for (const connection of subscribersByTopic.get(name)) {
        sendFrame(connection, frame);
      }
    });
  }
  const heartbeatTimer = setInterval(
    sendHeartbeats,
    heartbeatIntervalMs / HEARTBEAT_GROUP_COUNT,
  );

  return {
    /** The listener for an HTTP server's "upgrade" event. */
    handleUpgrade(request, socket, head) {
      if (connectionCount < maxConnections) {
        server.handleUpgrade(request, socket, head, addConnection);
        return;
      }
      metrics.pushRejections.inc({ reason: "atCapacity" });
      socket.on("error", () => socket.destroy());
      socket.end(
        "HTTP/1.1 503 Service Unavailable\r\nConnection: close\r\nContent-Length: 0\r\n\r\n",
        () => socket.destroy(),
      );
    },

    /** Refuses new connections and asks each client to reconnect elsewhere. */
    close() {
      clearInterval(heartbeatTimer);
      server.close();
      for (const group of heartbeatGroups) {
        group.forEach((connection) => connection.close(GOING_AWAY));
      }
    },
  };
}
