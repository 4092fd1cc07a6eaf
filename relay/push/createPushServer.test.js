// Heartbeats, on a short interval. relay/faults/clients.test.js covers the other limits.
import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, before, test } from "node:test";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";
import { Dataset } from "../datasets/Dataset.js";
import { createPayloadDocument } from "../datasets/documents.js";
import { EMPTY_RECORD } from "../datasets/record.js";
import { createMetrics } from "../metrics.js";
import { Topic } from "./Topic.js";
import { createPushServer } from "./createPushServer.js";
import { MAX_FRAMES_PER_HEARTBEAT } from "./limits.js";

function createTopic(name, selectItems) {
  const source = { name, topic: { name, selectItems } };
  return new Topic(
    new Dataset({ source, signal: new AbortController().signal }),
  );
}

let currentItems = [{ id: "expiring" }];
const topics = new Map([
  ["vma", createTopic("vma", () => [])],
  ["weather", createTopic("weather", () => currentItems)],
]);
const pushServer = createPushServer({
  topics,
  maxConnections: 10,
  metrics: createMetrics(),
  heartbeatIntervalMs: 450,
});
const server = createServer().on("upgrade", pushServer.handleUpgrade);
let url;

before(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  url = `http://127.0.0.1:${server.address().port}`;
  topics.get("weather").dataset.publishRecord({
    ...EMPTY_RECORD,
    changedAt: 1,
    payload: createPayloadDocument("{}"),
  });
});
after(() => {
  pushServer.close();
  server.close();
});

function waitForMessages(client, messageCount) {
  return waitUntil(() => client.messages.length >= messageCount);
}

test("a subscriber to a topic without data gets heartbeats and no snapshot", async () => {
  const client = await connectPushClient(url, ["vma"]);

  await waitForMessages(client, 2);

  const [{ sentAt }] = client.messages;
  assert.deepEqual(client.messages[0], {
    type: "heartbeat",
    sentAt: new Date(sentAt).toISOString(),
  });
  assert.deepEqual(client.getSnapshots("vma"), []);
});

test("a client that answers no ping is closed", async () => {
  const client = await connectPushClient(url, [], { autoPong: false });

  assert.deepEqual(await client.waitForClose(), {
    code: 1008,
    reason: "noPong",
  });
});

test("each heartbeat resets the frame limit", async () => {
  const client = await connectPushClient(url);

  for (const heartbeatCount of [1, 2, 3]) {
    for (let index = 0; index < MAX_FRAMES_PER_HEARTBEAT / 2; index += 1)
      client.socket.ping();
    await waitForMessages(client, heartbeatCount);
  }

  assert.equal(client.socket.readyState, client.socket.OPEN);
});

test("an item that expires between polls is pushed as a change", async () => {
  const client = await connectPushClient(url, ["weather"]);
  await client.waitForSnapshot("weather");

  currentItems = [];

  await client.waitForSnapshot("weather", ({ items }) => items.length === 0);
  assert.equal(client.getSnapshots("weather").length, 2);
});
