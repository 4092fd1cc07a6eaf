import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { createFakeWebSocketClass } from "../../dev/testing/fakeWebSocket";
import { createPushTransport } from "./pushTransport";

const HEARTBEAT = { type: "heartbeat" };

let services, WebSocket, transport, messages;

const getSocket = () => WebSocket.sockets.at(-1);

function acceptConnection() {
  getSocket().accept();
  getSocket().receive(HEARTBEAT);
}

/** Closes the socket from the relay's side and returns the time until the next attempt. */
function measureRetryDelayMs() {
  const closedAt = Date.now();
  getSocket().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  services = createFakeServices({ notificationPermission: "denied" });
  WebSocket = createFakeWebSocketClass();
  transport = createPushTransport({
    ...services,
    relayUrl: "https://relay.test",
    WebSocket,
  });
  messages = [];
  transport.onMessage((message) => messages.push(message));
  transport.subscribe(["vma", "weather"]);
});

afterEach(() => jest.restoreAllMocks());

test("has the four methods of a PushTransport", () => {
  expect(Object.keys(transport)).toEqual([
    "subscribe",
    "unsubscribe",
    "onMessage",
    "getPermissionState",
  ]);
});

test("reports the notification permission", async () => {
  expect(await transport.getPermissionState()).toBe("denied");
});

test("connects to the relay's push route over TLS", () => {
  expect(getSocket().url).toBe("wss://relay.test/v1/push");
});

test("sends only the changes to the subscribed topics", () => {
  acceptConnection();

  transport.subscribe(["vma", "burnBan"]);
  transport.subscribe(["vma"]);
  transport.unsubscribe(["weather", "other"]);

  expect(getSocket().sentMessages).toEqual([
    { type: "subscribe", topics: ["vma", "weather"] },
    { type: "subscribe", topics: ["burnBan"] },
    { type: "unsubscribe", topics: ["weather"] },
  ]);
});

test("subscribes to the current topics after a reconnection", () => {
  getSocket().close();
  transport.unsubscribe(["weather"]);

  jest.advanceTimersToNextTimer();
  acceptConnection();

  expect(getSocket().sentMessages).toEqual([
    { type: "subscribe", topics: ["vma"] },
  ]);
});

test("passes on the relay's messages and ignores anything else", () => {
  acceptConnection();

  getSocket().onmessage({ data: "<html>" });
  getSocket().receive(null);

  expect(messages).toEqual([HEARTBEAT]);
});

test.each([
  [0, [30, 60, 120, 240, 250, 250]],
  [1, [36, 72, 144, 288, 300, 300]],
])("backs off from 30 s to 5 min with jitter %d", (jitter, expectedSeconds) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter);

  const delaysMs = expectedSeconds.map(measureRetryDelayMs);

  expect(delaysMs.map((delayMs) => Math.round(delayMs / SECOND_MS))).toEqual(
    expectedSeconds,
  );
});

test("a message resets the backoff", () => {
  measureRetryDelayMs();
  measureRetryDelayMs();

  acceptConnection();

  expect(measureRetryDelayMs()).toBeLessThanOrEqual(36 * SECOND_MS);
});

test("abandons a connection attempt that hangs", () => {
  jest.advanceTimersByTime(15 * SECOND_MS);

  expect(getSocket().readyState).toBe(WebSocket.CLOSED);
});

test("keeps the connection while heartbeats arrive", () => {
  acceptConnection();

  for (let index = 0; index < 10; index += 1) {
    jest.advanceTimersByTime(45 * SECOND_MS);
    getSocket().receive(HEARTBEAT);
  }

  expect(WebSocket.sockets).toHaveLength(1);
});

test("reconnects at once when heartbeats stop", () => {
  acceptConnection();

  jest.advanceTimersByTime(MINUTE_MS);

  expect(WebSocket.sockets.map(({ readyState }) => readyState)).toEqual([3, 0]);
});

test("reconnects at once when the network returns", () => {
  acceptConnection();

  services.connectivity.setOnline(false);
  services.connectivity.setOnline(true);

  expect(WebSocket.sockets).toHaveLength(2);
});

test("skips the retry delay when the app returns", () => {
  getSocket().close();

  services.appState.setForeground(true);

  expect(WebSocket.sockets).toHaveLength(2);
});

test.each([
  ["keeps a live socket", 10 * SECOND_MS, 1],
  ["replaces a socket that went silent during sleep", 10 * MINUTE_MS, 2],
])("%s when the app returns", (name, sleepMs, expectedSocketCount) => {
  acceptConnection();
  jest.setSystemTime(Date.now() + sleepMs);

  services.appState.setForeground(true);

  expect(WebSocket.sockets).toHaveLength(expectedSocketCount);
});

test("stays disconnected after the last topic is unsubscribed", () => {
  acceptConnection();

  transport.unsubscribe(["vma", "weather"]);
  services.appState.setForeground(true);
  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(WebSocket.sockets.map(({ readyState }) => readyState)).toEqual([3]);
});
