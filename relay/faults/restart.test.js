import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { text } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import { startRelayStack } from "../../dev/testing/relayStack.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";

let stack;
let relay;
let datasetNames;

before(async () => {
  stack = await startRelayStack({ scenario: "vma" });
  relay = await stack.startRelay();
  datasetNames = await relay.waitForAllDatasets();
});
after(() => stack.stop());

function readDatasets() {
  return Promise.all(
    datasetNames.map(async (name) => {
      const response = await fetch(`${relay.url}/v1/datasets/${name}`);
      const { headers, status } = response;
      return {
        status,
        fetchedAt: headers.get("x-fetched-at"),
        etag: headers.get("etag"),
        body: await response.text(),
      };
    }),
  );
}

test("an instance that restarts while the authorities are down serves the last valid data with its true age", async () => {
  stack.stub.setScenario("outage");
  await relay.waitForStatus("vma", "error");
  const expectedDatasets = await readDatasets();
  await relay.kill();

  relay = await stack.startRelay();

  assert.deepEqual(await readDatasets(), expectedDatasets);
  assert.ok(
    expectedDatasets.every(
      ({ status, fetchedAt }) => status === 200 && fetchedAt,
    ),
  );
});

test("a crash during a call to Polisen does not lead to an early call after the restart", async () => {
  stack.stub.setFault("police", "hang");
  const requestCount = stack.stub.getRequestCount("police") + 1;
  await stack.database.forcePolls(["police"]);
  await waitUntil(() => stack.stub.getRequestCount("police") === requestCount);
  await relay.kill();

  relay = await stack.startRelay();
  await waitUntil(
    async () =>
      (await relay.getMetric(
        'relay_polls_total{dataset="vma",status="error"}',
      )) >= 3,
  );

  assert.equal(stack.stub.getRequestCount("police"), requestCount);
});

describe("SIGTERM", () => {
  let client;
  let reply;
  let exitCode;

  before(async () => {
    stack.stub.clearFault("sr");
    await relay.waitForStatus("vma");
    stack.stub.setFault("sr", "hang");
    const requestCount = stack.stub.getRequestCount("sr");
    await waitUntil(() => stack.stub.getRequestCount("sr") > requestCount);

    // A request with a body stays in progress until the body is complete.
    const socket = net.connect(new URL(relay.url).port, "127.0.0.1");
    await once(socket, "connect");
    socket.write(
      "OPTIONS /health HTTP/1.1\r\nHost: relay\r\nContent-Type: text/plain\r\nContent-Length: 1\r\n\r\n",
    );
    client = await connectPushClient(relay.url, ["vma"]);
    await client.waitForSnapshot("vma");

    const stopping = relay.stop();
    await client.waitForClose();
    socket.write("x");
    reply = await text(socket);
    exitCode = await stopping;
  });

  test("exits with 0, without reaching the drain timeout", () => {
    assert.equal(exitCode, 0);
    assert.match(relay.getOutput(), /"isDrained":true/);
  });

  test("tells subscribers that the instance is going away", async () => {
    assert.equal((await client.waitForClose()).code, 1001);
  });

  test("answers a request in progress", () => {
    assert.match(reply, /^HTTP\/1.1 204/);
  });

  test("does not count the interrupted poll as a source error", async () => {
    assert.deepEqual(
      await stack.database.query(
        "SELECT status FROM datasets WHERE name = 'vma'",
      ),
      [{ status: "ok" }],
    );
  });
});
