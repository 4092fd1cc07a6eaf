import assert from "node:assert/strict";
import { test } from "node:test";
import { getMunicipalityCodesInCounty } from "@vardkase/domain/municipalities.js";
import { parseTrafficItem } from "../../../dev/testing/trafficParsing.js";

const SUNDSVALL = [17.3069, 62.3908];
const TIMRA = [17.3261, 62.4865];

const parseGeometry = (field, WGS84) =>
  parseTrafficItem({ Geometry: { [field]: { WGS84 } } }).geometry;

test("reads a point longitude first and rounds it to about 10 m", () => {
  assert.deepEqual(
    parseGeometry("Point", "POINT (17.30691234567 62.39079876543)"),
    { type: "Point", coordinates: SUNDSVALL },
  );
});

test("keeps the line beside the point, with every municipality that it passes", () => {
  const item = parseTrafficItem({ line: [SUNDSVALL, TIMRA] });

  assert.equal(item.geometry.type, "Point");
  assert.deepEqual(item.roadSection.coordinates, [SUNDSVALL, TIMRA]);
  assert.deepEqual(item.areas, ["2262", "2281"]);
});

test("uses the line when there is no point, and drops Z values", () => {
  const geometry = parseGeometry(
    "Line",
    "LINESTRING Z (17.3 62.3 12, 17.4 62.4 15)",
  );

  assert.deepEqual(geometry.coordinates, [
    [17.3, 62.3],
    [17.4, 62.4],
  ]);
});

test("accepts a MULTILINESTRING", () => {
  const geometry = parseGeometry(
    "Line",
    "MULTILINESTRING ((17.3 62.3, 17.4 62.4), (17.5 62.5, 17.6 62.6))",
  );

  assert.deepEqual(
    [geometry.type, geometry.bbox],
    ["MultiLineString", [17.3, 62.3, 17.6, 62.6]],
  );
});

for (const text of [
  "POINT EMPTY",
  "POINT (0 0)",
  "POINT (62.39 17.31)",
  "POINT (619000 6920000)",
  "vid bron",
]) {
  test(`keeps the item without a geometry for "${text}"`, () => {
    assert.equal(parseGeometry("Point", text), null);
  });
}

test("without a geometry, the deprecated county 2 and county 1 give Stockholm once", () => {
  assert.deepEqual(
    parseTrafficItem({ line: null, CountyNo: [2, 1] }).areas,
    getMunicipalityCodesInCounty("01"),
  );
});

test("county 0 is nationwide", () => {
  assert.equal(
    parseTrafficItem({ line: null, CountyNo: [0] }).isNationwide,
    true,
  );
});

test("a missing CountyNo is not nationwide", () => {
  const item = parseTrafficItem({ line: null, CountyNo: undefined });

  assert.deepEqual([item.isNationwide, item.areas], [false, []]);
});
