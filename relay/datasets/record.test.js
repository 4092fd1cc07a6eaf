import assert from "node:assert/strict";
import { test } from "node:test";
import { createPayloadDocument, createStateDocument } from "./documents.js";
import {
  compareRecords,
  EMPTY_RECORD,
  formatFetchedAt,
  mergeRecords,
} from "./record.js";

function createRecord(text, times) {
  return {
    ...EMPTY_RECORD,
    payload: createPayloadDocument(JSON.stringify(text)),
    state: createStateDocument(JSON.stringify(text)),
    ...times,
  };
}

test("a recent failed poll on old data does not replace newer data", () => {
  const ended = createRecord("ended", {
    fetchedAt: 20,
    changedAt: 20,
    polledAt: 20,
  });
  const active = createRecord("active", {
    fetchedAt: 10,
    changedAt: 10,
    polledAt: 30,
  });

  assert.equal(mergeRecords({}, ended, active), ended);
  assert.equal(mergeRecords({}, active, ended), ended);
});

test("changedAt does not decrease when another instance saw the same payload earlier", () => {
  const own = createRecord("same", { fetchedAt: 20, changedAt: 20 });
  const other = createRecord("same", { fetchedAt: 30, changedAt: 15 });

  assert.deepEqual(mergeRecords({}, own, other), { ...other, changedAt: 20 });
});

test("changedAt increases whenever the payload is replaced", () => {
  const own = createRecord("own", { fetchedAt: 10, changedAt: 25 });
  const other = createRecord("other", { fetchedAt: 20, changedAt: 20 });

  assert.deepEqual(mergeRecords({}, own, other), { ...other, changedAt: 26 });
});

test("what the source merges from an older state outranks both records", () => {
  const older = createRecord("older", { fetchedAt: 10, changedAt: 10 });
  const newer = createRecord("newer", { fetchedAt: 20, changedAt: 20 });
  const source = {
    mergeStates: ({ newerState, olderState }) => ({
      payload: [newerState, olderState],
      state: "merged",
    }),
  };

  const merged = mergeRecords(source, newer, older);

  assert.deepEqual(merged.payload.value, ["newer", "older"]);
  assert.ok(compareRecords(merged, newer) > 0);
});

test("fetchedAt is never later than a Date header from the same second", () => {
  assert.equal(
    formatFetchedAt({ fetchedAt: 1999 }),
    "1970-01-01T00:00:01.000Z",
  );
});
