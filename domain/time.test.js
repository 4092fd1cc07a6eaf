import assert from "node:assert/strict";
import test from "node:test";
import { addDays, getStockholmDate, getStockholmTime } from "./time.js";

for (const [instant, expected] of [
  ["2027-01-13T23:00:00Z", "2027-01-14 00:00"],
  ["2027-03-28T00:59:00Z", "2027-03-28 01:59"],
  ["2027-03-28T01:00:00Z", "2027-03-28 03:00"],
  ["2027-10-31T01:00:00Z", "2027-10-31 02:00"],
]) {
  test(`${instant} is ${expected} in Stockholm`, () => {
    const timestamp = Date.parse(instant);
    assert.equal(
      `${getStockholmDate(timestamp)} ${getStockholmTime(timestamp)}`,
      expected,
    );
  });
}

test("addDays crosses a year boundary", () => {
  assert.equal(addDays("2026-12-30", 5), "2027-01-04");
});
