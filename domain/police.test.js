import assert from "node:assert/strict";
import { test } from "node:test";
import { selectLatestPoliceItems } from "./police.js";

/** Selects two of the items with `eventTypes`, which are given oldest first. */
function selectTypes(eventTypes) {
  const items = eventTypes.map((eventType, index) => ({
    eventType,
    updatedAt: `2027-01-10T0${index}:00:00Z`,
  }));
  return selectLatestPoliceItems(items, 2).map((item) => item.eventType);
}

test("prefers the newest events to summaries and routine notices", () => {
  assert.deepEqual(
    selectTypes([
      "Stöld",
      "Rån",
      "Brand",
      "Övrigt",
      "Sammanfattning kväll och natt",
    ]),
    ["Brand", "Rån"],
  );
});

test("fills up with a summary, in order of time", () => {
  assert.deepEqual(selectTypes(["Brand", "Sammanfattning natt"]), [
    "Sammanfattning natt",
    "Brand",
  ]);
});
