import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../SourceError.js";
import { getNextPollDelayMs, pollSource } from "./pollSource.js";
import { EMPTY_RECORD } from "./record.js";

async function pollOnce(previous, now, poll) {
  return (await pollSource({ poll }, previous, { now })).record;
}

describe("pollSource", async () => {
  const first = await pollOnce(EMPTY_RECORD, 1000, () => ({
    payload: { items: [1] },
    state: "first",
  }));

  test("an equal payload advances fetchedAt only", async () => {
    const record = await pollOnce(first, 2000, () => ({
      payload: { items: [1] },
    }));

    assert.equal(record.payload, first.payload);
    assert.deepEqual([record.fetchedAt, record.changedAt], [2000, 1000]);
  });

  test("a poll that throws keeps the payload and the state", async () => {
    const record = await pollOnce(first, 2000, () =>
      Promise.reject(new TypeError()),
    );

    assert.deepEqual(record, {
      ...first,
      status: "error",
      failureCount: 1,
      polledAt: 2000,
    });
  });

  test("a partial result is published without advancing fetchedAt", async () => {
    const record = await pollOnce(first, 2000, () => ({
      payload: { items: [1, 2] },
      error: new SourceError("1 record is malformed"),
    }));

    assert.deepEqual(record.payload.value, { items: [1, 2] });
    assert.deepEqual(
      [record.status, record.fetchedAt, record.changedAt],
      ["error", 1000, 2000],
    );
  });

  test("a null payload never empties the dataset", async () => {
    const record = await pollOnce(first, 2000, () => ({
      payload: null,
      error: new SourceError("failed"),
    }));

    assert.equal(record.payload, first.payload);
  });

  test("a payload that the topic cannot read is a failed poll", async () => {
    const source = {
      poll: () => ({ payload: {} }),
      topic: { selectItems: (payload) => payload.items.slice() },
    };

    const { record } = await pollSource(source, first, { now: 2000 });

    assert.deepEqual([record.status, record.payload], ["error", first.payload]);
  });

  test("changedAt increases on an instance whose clock is behind", async () => {
    const record = await pollOnce(first, 900, () => ({
      payload: { items: [] },
    }));

    assert.equal(record.changedAt, 1001);
  });
});

describe("getNextPollDelayMs", () => {
  const source = { intervalMs: 60_000 };
  const createFailure = (failureCount, options) => ({
    record: { failureCount },
    error: new SourceError("failed", options),
  });

  test("the interval counts from the start of the poll", () => {
    assert.equal(getNextPollDelayMs(source, { error: null }, 2000), 58_000);
  });

  test("failures back off from 30 s to 5 min", () => {
    const delays = [1, 2, 3, 4, 5, 50].map(
      (count) => getNextPollDelayMs(source, createFailure(count), 2000) / 1000,
    );

    assert.deepEqual(delays, [30, 60, 120, 240, 300, 300]);
  });

  test("a critical source keeps its rate through a timeout", () => {
    const criticalSource = { isCritical: true, getRetryDelayMs: () => 10_000 };

    assert.equal(
      getNextPollDelayMs(criticalSource, createFailure(3), 8000),
      2000,
    );
  });

  test("Retry-After lengthens the delay, up to an hour", () => {
    const delays = [1000, 120_000, 100 * HOUR_MS].map((retryAfterMs) =>
      getNextPollDelayMs(source, createFailure(1, { retryAfterMs }), 0),
    );

    assert.deepEqual(delays, [30_000, 120_000, HOUR_MS]);
  });
});
