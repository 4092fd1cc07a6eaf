import assert from "node:assert/strict";
import test from "node:test";
import { getBackoffDelayMs, getJitteredBackoffDelayMs } from "./backoff.js";

test("the delay doubles from 30 s to 5 min", () => {
  const seconds = [1, 2, 3, 4, 5, 5000].map(
    (failureCount) => getBackoffDelayMs(failureCount) / 1000,
  );
  assert.deepEqual(seconds, [30, 60, 120, 240, 300, 300]);
});

test("jitter stays between 30 s and 5 min", (t) => {
  const random = t.mock.method(Math, "random", () => 0);
  assert.equal(getJitteredBackoffDelayMs(1), 30_000);
  random.mock.mockImplementation(() => 1);
  assert.equal(getJitteredBackoffDelayMs(9), 300_000);
});
