import assert from "node:assert/strict";
import { test } from "node:test";
import {
  decodeIntegerColumn,
  encodeFixedWidthColumn,
  encodeIntegerColumn,
  findFixedWidthRow,
  isIntegerColumn,
  MAX_COLUMN_INTEGER,
} from "./columns.js";

test("every integer in range survives JSON and UTF-8", () => {
  const values = Array.from(
    { length: MAX_COLUMN_INTEGER + 1 },
    (_, index) => index,
  );

  const column = JSON.parse(
    Buffer.from(JSON.stringify(encodeIntegerColumn(values))),
  );

  assert.ok(isIntegerColumn(column, values.length));
  assert.deepEqual([...decodeIntegerColumn(column)], values);
});

test("an integer out of range is not encoded", () => {
  assert.throws(
    () => encodeIntegerColumn([MAX_COLUMN_INTEGER + 1]),
    RangeError,
  );
});

test("an integer column is valid up to and including its maximum", () => {
  const results = [92, 93].map((maxValue) =>
    isIntegerColumn(encodeIntegerColumn([0, 93]), 2, maxValue),
  );

  assert.deepEqual(results, [false, true]);
});

test("a fixed-width value is matched only as a whole row", () => {
  const column = encodeFixedWidthColumn(["123", "456", "34", "345"]);

  const rowIndices = ["345", "34", "23", "123456", ""].map((value) =>
    findFixedWidthRow(column, value),
  );

  assert.deepEqual(rowIndices, [3, 2, -1, -1, -1]);
});
