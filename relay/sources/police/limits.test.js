import assert from "node:assert/strict";
import { test } from "node:test";
import { startRelayStack } from "../../../dev/testing/relayStack.js";
import { waitUntil } from "../../../dev/testing/waitUntil.js";

test("two instances, their users and a restart make one call to Polisen", async (context) => {
  const stack = await startRelayStack({ vmaPollIntervalMs: 10_000 });
  context.after(stack.stop);

  const relays = await Promise.all([stack.startRelay(), stack.startRelay()]);
  for (const relay of relays) {
    await relay.waitForStatus("police", "ok");
    await relay.getJson("/v1/datasets/police");
    await relay.kill();
  }
  const restartedRelay = await stack.startRelay();
  await restartedRelay.waitForStatus("police", "ok");
  // A poll of another source shows that the restarted pollers have had their turn.
  const weatherRequestCount = stack.stub.getRequestCount("smhi");
  await stack.database.forcePolls(["weather"]);
  await waitUntil(
    () => stack.stub.getRequestCount("smhi") > weatherRequestCount,
  );

  assert.equal(stack.stub.getRequestCount("police"), 1);
});
