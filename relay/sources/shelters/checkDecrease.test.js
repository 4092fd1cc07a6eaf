import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@vardkase/domain/time.js";
import { checkDecrease } from "./checkDecrease.js";

const NOON = Date.parse("2027-01-11T12:00:00Z");
const MIDNIGHT = Date.parse("2027-01-11T23:50:00Z");

/** Returns whether each of `downloads`, `[now, rowCount]`, is accepted after a register of 63,000 rows. */
function checkDownloads(downloads) {
  let pendingDecrease = null;
  return downloads.map(([now, rowCount]) => {
    const result = checkDecrease({
      rowCount,
      expectedRowCount: 63_000,
      pendingDecrease,
      now,
    });
    pendingDecrease = result.pendingDecrease;
    return result.isAccepted;
  });
}

const CASES = {
  "a drop of 1% is accepted": [[NOON, 62_370, true]],
  "a drop of more than 1% is refused": [[NOON, 62_369, false]],
  "a decrease is accepted when a download a day later agrees within a few rows":
    [
      [NOON, 62_000, false],
      [NOON + 6 * HOUR_MS, 62_000, false],
      [NOON + DAY_MS, 62_005, true],
    ],
  "a different count on a later day starts the wait again": [
    [NOON, 62_000, false],
    [NOON + DAY_MS, 61_000, false],
    [NOON + 2 * DAY_MS, 61_000, true],
  ],
  "a complete download in between forgets the decrease": [
    [NOON, 62_000, false],
    [NOON + HOUR_MS, 63_000, true],
    [NOON + DAY_MS, 62_000, false],
  ],
  "a complete download is accepted during the nightly refill": [
    [MIDNIGHT, 63_000, true],
  ],
  "a small drop waits until the nightly refill is over": [
    [MIDNIGHT, 62_900, false],
    [MIDNIGHT + 2 * HOUR_MS, 62_900, true],
  ],
  "two nightly refills do not confirm each other": [
    [MIDNIGHT, 62_000, false],
    [MIDNIGHT + DAY_MS, 62_000, false],
  ],
};

for (const [description, downloads] of Object.entries(CASES)) {
  test(description, () => {
    assert.deepEqual(
      checkDownloads(downloads),
      downloads.map(([, , isAccepted]) => isAccepted),
    );
  });
}
