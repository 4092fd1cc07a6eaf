import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect } from "node:util";
import { STUB_API_KEY } from "../../../dev/stub/authorities/trafikverket.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createTrafficSource } from "./index.js";

const stub = useStubServer();

function createPoller(variables) {
  return createSourcePoller(createTrafficSource, {
    stub: { environment: { ...stub.environment, ...variables } },
  });
}

const queueReplies = (...queuedReplies) =>
  stub.updateState("trafikverket", { queuedReplies });
const getSituations = () => stub.getState("trafikverket").situations;
const getIds = ({ payload }) => payload.items.map((item) => item.id);

test("publishes one item for each active situation, newest first", async () => {
  stub.setTrafficSituations([
    { types: ["roadwork", "closure"] },
    { Suspended: true },
    { types: ["accident"], startsInHours: -1 },
  ]);

  assert.deepEqual(getIds(await createPoller().poll()), [
    "traffic-GUID3",
    "traffic-GUID1",
  ]);
});

test("is not configured without a key", () => {
  assert.equal(
    createPoller({ TRAFIKVERKET_API_KEY: " " }).source.isConfigured,
    false,
  );
});

test("follows the 19-digit LASTCHANGEID through a 206 to the complete list", async () => {
  stub.setTrafficSituations([{}, {}, {}]);
  stub.updateState("trafikverket", { pageSize: 2 });
  const poller = createPoller();

  assert.equal((await poller.poll()).payload.items.length, 3);
  assert.deepEqual(poller.statuses, [206, 200]);
});

test("continues after a 206 with both data and an ERROR, and the later page's version applies", async () => {
  stub.setTrafficSituations([{}, {}]);
  const [first, second] = getSituations();
  queueReplies(
    {
      status: 206,
      result: {
        Situation: [first, second],
        ERROR: { MESSAGE: "Too large" },
        INFO: { LASTCHANGEID: "5" },
      },
    },
    { status: 200, result: { Situation: [{ ...first, Deleted: true }] } },
  );

  assert.deepEqual(getIds(await createPoller().poll()), ["traffic-GUID2"]);
});

test("refuses a 206 without a new LASTCHANGEID", async () => {
  queueReplies({ status: 206, result: { Situation: getSituations() } });

  await assert.rejects(createPoller().poll(), /206: incomplete response/);
});

test("refuses an ERROR under HTTP 200", async () => {
  queueReplies({
    status: 200,
    result: {
      ERROR: { SOURCE: "Security", MESSAGE: "Invalid authentication" },
    },
  });

  await assert.rejects(createPoller().poll(), /200: Invalid authentication/);
});

test("reports Trafikverket's reason for a refused schema version", async () => {
  await assert.rejects(
    createPoller({ TRAFIKVERKET_SCHEMA_VERSION: "1.5" }).poll(),
    /400: Situation does not contain schemaversion 1.5/,
  );
});

for (const status of [200, 401]) {
  test(`keeps the key out of an HTTP ${status} error that quotes it`, async () => {
    queueReplies({
      status,
      result: { ERROR: { MESSAGE: `Unknown key ${STUB_API_KEY}` } },
    });
    const error = await createPoller()
      .poll()
      .catch((reason) => reason);

    assert.match(error.message, /Unknown key \[key\]/);
    assert.ok(
      !inspect(error, { showHidden: true, depth: null }).includes(STUB_API_KEY),
    );
  });
}

test("skips, counts and logs a malformed situation", async () => {
  stub.setTrafficSituations([{ StartTime: "snart" }, {}]);
  const poller = createPoller();
  const result = await poller.poll();

  assert.deepEqual(
    [getIds(result), result.skippedCount, poller.logs.length],
    [["traffic-GUID2"], 1, 1],
  );
});

test("refuses a response whose situations are all malformed", async () => {
  stub.updateState("trafikverket", {
    situations: [{ Id: "GUID1", Deviations: [] }],
  });

  await assert.rejects(createPoller().poll(), {
    name: "SourceError",
    message: /All 1 traffic records are malformed/,
  });
});
