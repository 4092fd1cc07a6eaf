import assert from "node:assert/strict";
import { test } from "node:test";
import { STUB_API_KEY } from "../../../dev/stub/authorities/trafikverket.js";
import { startRelayStack } from "../../../dev/testing/relayStack.js";

async function startRelay(context, env) {
  const stack = await startRelayStack({ vmaPollIntervalMs: 10_000 });
  context.after(stack.stop);
  return { ...stack, relay: await stack.startRelay({ env }) };
}

test("an ERROR under HTTP 200 keeps the data, and the key reaches no log or reply", async (context) => {
  const { stub, database, relay } = await startRelay(context, {
    LOG_LEVEL: "debug",
  });
  const { itemCount } = await relay.waitForStatus("traffic", "ok");

  const result = {
    ERROR: { MESSAGE: `Invalid authentication for ${STUB_API_KEY}` },
  };
  stub.updateState("trafikverket", {
    queuedReplies: [{ status: 200, result }],
  });
  await database.forcePolls(["traffic"]);
  await relay.waitForStatus("traffic", "error");
  const replies = await Promise.all(
    ["/v1/datasets/traffic", "/v1/status"].map(relay.getJson),
  );
  await relay.stop();

  assert.equal(replies[0].items.length, itemCount);
  assert.match(relay.getOutput(), /Invalid authentication for \[key\]/);
  assert.ok(
    !(relay.getOutput() + JSON.stringify(replies)).includes(STUB_API_KEY),
  );
});

test("without a key, traffic is notConfigured and never requested, and police still works", async (context) => {
  const { stub, relay } = await startRelay(context, {
    TRAFIKVERKET_API_KEY: "",
  });
  await relay.waitForStatus("police", "ok");

  assert.equal(
    (await relay.getJson("/v1/datasets/traffic")).status,
    "notConfigured",
  );
  assert.equal(stub.getRequestCount("trafikverket"), 0);
});
