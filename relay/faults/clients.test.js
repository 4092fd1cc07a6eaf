import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { text } from "node:stream/consumers";
import { after, before, test } from "node:test";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import {
  LARGE_DATASETS,
  startRelayStack,
} from "../../dev/testing/relayStack.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";
import { MAX_FRAMES_PER_HEARTBEAT, MAX_MESSAGE_BYTES } from "../push/limits.js";

const MAX_PUSH_CONNECTIONS = 1000;
const SUBSCRIBE_MESSAGE = JSON.stringify({
  type: "subscribe",
  topics: ["vma"],
});

// Every client claims this address, as a TLS proxy would report it.
const CLIENT_ADDRESS = "203.0.113.77";
const SOCKET_OPTIONS = { headers: { "x-forwarded-for": CLIENT_ADDRESS } };

let stack;
let relay;
let otherClient;

const connectClient = (topics) =>
  connectPushClient(relay.url, topics, SOCKET_OPTIONS);

before(async () => {
  stack = await startRelayStack({ deferredDatasets: LARGE_DATASETS });
  relay = await stack.startRelay({
    env: { MAX_PUSH_CONNECTIONS, LOG_LEVEL: "debug" },
  });
  await relay.waitForAllDatasets({ except: LARGE_DATASETS });
  otherClient = await connectClient(["vma"]);
});
after(() => stack.stop());

async function assertOthersUnaffected() {
  const snapshot = await otherClient.waitForVma(stack.stub.issueVma());
  assert.equal(snapshot.sourceStatus, "ok");
}

function waitForConnectionCount(expectedCount) {
  return waitUntil(
    async () =>
      (await relay.getMetric("relay_push_connections")) === expectedCount,
  );
}

function repeatOverLimit(sendFrame) {
  for (let index = 0; index < 10 * MAX_FRAMES_PER_HEARTBEAT; index += 1)
    sendFrame();
}

async function sendRawRequest(request) {
  const socket = net.connect(new URL(relay.url).port, "127.0.0.1");
  await once(socket, "connect");
  socket.write(request);
  return text(socket);
}

const INVALID_MESSAGE = { code: 1008, reason: "invalidMessage" };
const TOO_MANY_FRAMES = { code: 1008, reason: "tooManyFrames" };

for (const [description, sendFrames, expectedClose] of [
  [
    "sends text that is not JSON",
    (socket) => socket.send("{"),
    INVALID_MESSAGE,
  ],
  [
    "sends JSON of another shape",
    (socket) => socket.send('{"type":"subscribe","topics":null}'),
    INVALID_MESSAGE,
  ],
  [
    "sends a binary frame",
    (socket) => socket.send(Buffer.from(SUBSCRIBE_MESSAGE)),
    INVALID_MESSAGE,
  ],
  [
    "sends an unmasked frame",
    (socket) => socket.send("{}", { mask: false }),
    { code: 1002, reason: "" },
  ],
  [
    "sends an oversized frame",
    (socket) => socket.send(" ".repeat(MAX_MESSAGE_BYTES + 1)),
    { code: 1009, reason: "" },
  ],
  [
    "floods subscriptions",
    (socket) => repeatOverLimit(() => socket.send(SUBSCRIBE_MESSAGE)),
    TOO_MANY_FRAMES,
  ],
  [
    "floods pings",
    (socket) => repeatOverLimit(() => socket.ping()),
    TOO_MANY_FRAMES,
  ],
]) {
  test(`a client that ${description} is closed without affecting others`, async () => {
    const client = await connectClient();

    sendFrames(client.socket);

    assert.deepEqual(await client.waitForClose(), expectedClose);
    assert.ok(client.messages.length <= MAX_FRAMES_PER_HEARTBEAT);
    await assertOthersUnaffected();
  });
}

test("phones behind one address are admitted up to MAX_PUSH_CONNECTIONS, and all get a VMA", async (t) => {
  await waitForConnectionCount(1);
  const clients = await Promise.all(
    Array.from({ length: MAX_PUSH_CONNECTIONS - 1 }, () =>
      connectClient(["vma"]),
    ),
  );
  t.after(() => clients.forEach((client) => client.close()));

  await assert.rejects(connectClient(), /503/);

  const alert = stack.stub.issueVma();
  for (const client of clients) await client.waitForVma(alert);
});

test("a client that never reads is closed without affecting others", async (t) => {
  await waitForConnectionCount(1);
  // Large enough that the snapshots fill the operating system's buffers within the frame limit.
  await otherClient.waitForVma(
    stack.stub.issueVma({ description: "Gå in. ".repeat(100_000) }),
  );
  const client = await connectClient();
  t.after(client.close);

  client.socket.pause();
  for (let index = 1; index < MAX_FRAMES_PER_HEARTBEAT; index += 1)
    client.socket.send(SUBSCRIBE_MESSAGE);

  await assertOthersUnaffected();
  await waitForConnectionCount(1);
  assert.equal(
    await relay.getMetric('relay_push_rejections_total{reason="slowReader"}'),
    1,
  );
});

for (const [description, request, expectedStatus] of [
  ["bytes that are not HTTP", "\u0000junk\r\n\r\n", 400],
  [
    "oversized headers",
    `GET /health HTTP/1.1\r\nX-Padding: ${"x".repeat(20_000)}\r\n\r\n`,
    431,
  ],
  [
    "an oversized body",
    "OPTIONS /health HTTP/1.1\r\nHost: relay\r\nContent-Type: text/plain\r\nContent-Length: 9999999\r\n\r\n",
    413,
  ],
  [
    "an upgrade of another path",
    "GET /health HTTP/1.1\r\nHost: relay\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    400,
  ],
]) {
  test(`a request with ${description} gets ${expectedStatus} and is closed`, async () => {
    assert.match(
      await sendRawRequest(request),
      new RegExp(`^HTTP/1.1 ${expectedStatus} `),
    );
  });
}

test("no client address is in the log, the metrics or the database", async () => {
  for (const path of [
    "/v1/datasets/vma",
    "/v1/datasets/fire-risk/0180",
    "/v1/topics/vma",
    "/missing",
    "/%",
  ]) {
    await (await fetch(relay.url + path, SOCKET_OPTIONS)).arrayBuffer();
  }
  const metricsText = await (await fetch(`${relay.url}/metrics`)).text();
  const [{ dump }] = await stack.database.query(
    "SELECT database_to_xml(true, false, '') AS dump",
  );
  await relay.stop();

  // The socket address of every client is 127.0.0.1, which the relay's and the stub's URLs hold too.
  const allText = (relay.getOutput() + metricsText + dump)
    .replaceAll(relay.url, "")
    .replaceAll(stack.stub.url, "");
  assert.match(dump, /<datasets>/);
  assert.ok(!allText.includes(CLIENT_ADDRESS));
  assert.ok(!allText.includes("127.0.0.1"));
});
