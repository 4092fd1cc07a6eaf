import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { getNextPollDelayMs } from "../../datasets/pollSource.js";
import { createPoliceSource } from "./index.js";

const stub = useStubServer();

const createPoller = () => createSourcePoller(createPoliceSource, { stub });
const getIds = ({ payload }) => payload.items.map((item) => item.id);

async function pollEvents(poller, optionsList) {
  stub.setPoliceEvents(optionsList);
  return poller.poll();
}

/** Resolves to the result of a poll that meets a 404, after one that succeeded. */
async function pollNotFound() {
  const poller = createPoller();
  await pollEvents(poller, [{}]);
  stub.updateState("police", { status: 404 });
  const result = await poller.poll();
  stub.updateState("police", { status: 200 });
  return result;
}

test("sorts an unsorted response by datetime", async () => {
  const result = await pollEvents(createPoller(), [
    { hoursAgo: 5 },
    { hoursAgo: 1 },
    { hoursAgo: 3 },
  ]);

  assert.deepEqual(getIds(result), ["police-2", "police-3", "police-1"]);
});

test("treats [] as a failed poll", async () => {
  await assert.rejects(pollEvents(createPoller(), []), /returned \[\]/);
});

test("loses nothing to somebody else's filtered list, and takes none of its old events", async () => {
  const poller = createPoller();
  await pollEvents(poller, [
    { id: 1, hoursAgo: 1 },
    { id: 2, hoursAgo: 2 },
  ]);
  const result = await pollEvents(poller, [
    { id: 3, hoursAgo: 3 },
    { id: 4, hoursAgo: 24 * 90 },
  ]);

  assert.deepEqual(getIds(result), ["police-1", "police-2", "police-3"]);
});

test("overwrites an edited event by id, although its url changes", async () => {
  const poller = createPoller();
  await pollEvents(poller, [{ type: "Bråk" }]);
  const { payload } = await pollEvents(poller, [{ type: "Misshandel" }]);

  assert.deepEqual(
    payload.items.map((item) => item.eventType),
    ["Misshandel"],
  );
});

test("removes an event after seven days, also on a 304", async () => {
  const poller = createPoller();
  await pollEvents(poller, [{ hoursAgo: 1 }, { hoursAgo: 30 }]);

  assert.deepEqual(getIds(await poller.poll(Date.now() + 6 * DAY_MS)), [
    "police-1",
  ]);
  assert.deepEqual(poller.statuses, [200, 304]);
});

test("skips and counts a malformed event", async () => {
  const result = await pollEvents(createPoller(), [{ datetime: "i går" }, {}]);

  assert.deepEqual([getIds(result), result.skippedCount], [["police-2"], 1]);
});

test("after a 404, another instance keeps the data and makes no call", async () => {
  const previous = await pollNotFound();
  const requestCount = stub.getRequestCount("police");
  const result = await createPoller().poll(Date.now(), previous);

  assert.equal(stub.getRequestCount("police"), requestCount);
  assert.deepEqual(getIds(result), ["police-1"]);
  assert.match(result.error.message, /404/);
});

test("after a 404, a new POLICE_URL is called", async () => {
  const previous = await pollNotFound();
  const environment = {
    ...stub.environment,
    POLICE_URL: `${stub.environment.POLICE_URL}?version=2`,
  };
  const poller = createSourcePoller(createPoliceSource, {
    stub: { environment },
  });

  assert.equal((await poller.poll(Date.now(), previous)).error, undefined);
});

for (const failureRunLength of [0, 1, 2, 3, 4, 100]) {
  test(`stays within 10 s between calls and 60 an hour with ${failureRunLength} failures after each success`, () => {
    const { source } = createPoller();
    let elapsedMs = 0;
    for (let callIndex = 0; callIndex < 60; callIndex++) {
      const failureCount = callIndex % (failureRunLength + 1);
      const error = failureCount > 0 ? new Error("failed") : null;
      const delayMs = getNextPollDelayMs(
        source,
        { record: { failureCount }, error },
        0,
      );
      assert.ok(delayMs >= 10 * SECOND_MS);
      elapsedMs += delayMs;
    }

    assert.ok(elapsedMs > HOUR_MS);
  });
}
