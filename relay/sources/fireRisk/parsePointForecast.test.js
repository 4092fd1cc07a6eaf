import assert from "node:assert/strict";
import test from "node:test";
import { createPointForecast } from "../../../dev/stub/data/fireRiskForecast.js";
import {
  assertProperty,
  mutateJson,
} from "../../../dev/testing/arbitraries.js";
import { SUNDSVALL } from "../../../dev/testing/fixtures.js";
import { parsePointForecast } from "./parsePointForecast.js";
import { isFireRiskIndex } from "./timeSeries.js";

const NOW = Date.parse("2027-07-10T10:00:00Z");

function createForecast(values) {
  return createPointForecast(
    { valuesByCode: { [SUNDSVALL]: values } },
    { approvedAt: NOW, position: { lat: 62.39, lon: 17.31 } },
  );
}

test("accepts only whole numbers from 1 to 6, whatever fwi says", () => {
  const json = createForecast([2, -1, 0, 15, 2.5, "3", 6]);
  const { days } = parsePointForecast(json, NOW);

  assert.deepEqual(
    days.map((day) => day.index),
    [null, null, null, null, null, 6],
  );
});

test("property: a damaged forecast is refused by name or gives six valid days", () => {
  assertProperty(mutateJson(createForecast([1, 2, 3, 4, 5, 6, 1])), (json) => {
    let days;
    try {
      ({ days } = parsePointForecast(json, NOW));
    } catch (error) {
      return assert.match(error.message, /^(Fire risk|timeSeries row)/);
    }
    assert.equal(days.length, 6);
    assert.ok(
      days.every(({ index }) => index === null || isFireRiskIndex(index)),
    );
  });
});
