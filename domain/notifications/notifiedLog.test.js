import assert from "node:assert/strict";
import { test } from "node:test";
import { createWeatherWarning } from "../../dev/testing/fixtures.js";
import { DAY_MS } from "../time.js";
import { addEntry, pruneEntries } from "./notifiedLog.js";

const WARNING = createWeatherWarning();
const ENTRIES = addEntry([], WARNING, 0);

/** Prunes ENTRIES once for each `[day, items]` and returns how many remain. */
function countAfterPruning(steps, kind = "warning") {
  return steps.reduce(
    (entries, [day, items]) =>
      pruneEntries(entries, { kind, items, now: day * DAY_MS }),
    ENTRIES,
  ).length;
}

test("a newer revision is the incident's only displayed entry", () => {
  const entries = addEntry(ENTRIES, createWeatherWarning({ level: "red" }), 1);

  assert.deepEqual(
    entries.map(({ level, isDisplayed }) => [level, isDisplayed]),
    [
      ["orange", false],
      ["red", true],
    ],
  );
});

test("an entry is kept for as long as its incident is listed", () => {
  assert.equal(countAfterPruning([[365, [WARNING]]]), 1);
});

test("an old entry survives a short absence of its incident", () => {
  const steps = [
    [100, []],
    [101, [WARNING]],
    [200, []],
  ];

  assert.equal(countAfterPruning(steps), 1);
});

const LONG_ABSENCE = [
  [1, []],
  [16, []],
];

test("an entry is removed when its incident has been missing for 14 days", () => {
  assert.equal(countAfterPruning(LONG_ABSENCE), 0);
});

test("the items of another kind remove nothing", () => {
  assert.equal(countAfterPruning(LONG_ABSENCE, "vma"), 1);
});
