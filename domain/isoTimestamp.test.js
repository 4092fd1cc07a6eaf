import assert from "node:assert/strict";
import { it } from "node:test";
import { parseIsoTimestamp } from "./isoTimestamp.js";

it("converts a timestamp with an offset to UTC", () => {
  assert.equal(
    parseIsoTimestamp("2027-06-01T00:30:00+02:00"),
    "2027-05-31T22:30:00.000Z",
  );
});

for (const value of [
  "2027-06-01T00:30:00",
  "2027-13-01T00:00Z",
  "1",
  1,
  null,
]) {
  it(`returns null for ${JSON.stringify(value)}`, () => {
    assert.equal(parseIsoTimestamp(value), null);
  });
}
