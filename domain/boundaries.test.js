import assert from "node:assert/strict";
import { test } from "node:test";
import { createBoundaries } from "./boundaries.js";
import bundledFile from "./data/boundaries.json" with { type: "json" };
import { COUNTIES, getCountyCode, MUNICIPALITIES } from "./municipalities.js";

// At 60° N, 0.01° is 0.56 km of longitude and 1.11 km of latitude.
const WEST_BBOX = [15, 60, 16, 61];
const EAST_BBOX = [16.01, 60, 17, 61];

function createRing([west, south, east, north]) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function createPolygon(bbox) {
  return { type: "Polygon", coordinates: [createRing(bbox)] };
}

function createLine(...coordinates) {
  return { type: "LineString", coordinates };
}

const boundaries = createBoundaries({
  boundarySource: "official",
  topology: {
    type: "Topology",
    arcs: [createRing(WEST_BBOX), createRing(EAST_BBOX)],
    objects: {
      municipalities: {
        type: "GeometryCollection",
        geometries: [
          { type: "Polygon", id: "2080", bbox: WEST_BBOX, arcs: [[0]] },
          { type: "MultiPolygon", id: "2081", bbox: EAST_BBOX, arcs: [[[1]]] },
        ],
      },
    },
  },
});
const bundledBoundaries = createBoundaries(bundledFile);

for (const [name, point, expectedCode] of [
  ["inside a polygon", { lat: 60.5, lon: 15.5 }, "2080"],
  ["inside a multipolygon", { lat: 60.5, lon: 16.5 }, "2081"],
  ["in a gap, nearer the west", { lat: 60.5, lon: 16.003 }, "2080"],
  ["in a gap, nearer the east", { lat: 60.5, lon: 16.007 }, "2081"],
  ["0.9 km outside", { lat: 59.992, lon: 15.5 }, "2080"],
  ["1.1 km outside", { lat: 59.99, lon: 15.5 }, null],
  ["with no coordinates", { lat: NaN, lon: undefined }, null],
]) {
  test(`a point ${name} resolves to ${expectedCode}`, () => {
    assert.equal(boundaries.findMunicipalityCode(point), expectedCode);
  });
}

for (const [name, geoJson, expectedCodes] of [
  ["a polygon inside one", createPolygon([15.2, 60.2, 15.4, 60.4]), ["2080"]],
  ["a polygon around both", createPolygon([14, 59, 18, 62]), ["2080", "2081"]],
  ["a polygon 1 km outside", createPolygon([15, 59, 16, 59.99]), []],
  ["a line that crosses one", createLine([15.5, 59], [15.5, 62]), ["2080"]],
  ["a line ending 4 km away", createLine([15.5, 59], [15.5, 59.964]), ["2080"]],
  [
    "a line with altitudes",
    createLine([15.5, 59, 0], [15.5, 59.964, 0]),
    ["2080"],
  ],
  ["a line ending 6 km away", createLine([15.5, 59], [15.5, 59.946]), []],
  ["a line passing 4 km away", createLine([14.93, 59], [14.93, 62]), ["2080"]],
]) {
  test(`${name} intersects [${expectedCodes}]`, () => {
    assert.deepEqual(boundaries.findIntersectingCodes(geoJson), expectedCodes);
  });
}

test("every segment of a long line counts", () => {
  const createPositions = (length, lat) =>
    Array.from({ length }, (_, index) => [15.5 + index / 10_000, lat]);
  for (let southCount = 1; southCount < 120; southCount++) {
    const line = createLine(
      ...createPositions(southCount, 59),
      ...createPositions(120 - southCount, 62),
    );
    assert.deepEqual(boundaries.findIntersectingCodes(line), ["2080"]);
  }
});

test("every feature of a collection counts, and one without geometry is ignored", () => {
  const features = [
    null,
    createPolygon([15.2, 60.2, 15.4, 60.4]),
    createLine([17.05, 60.2], [17.05, 60.4]),
  ].map((geometry) => ({ type: "Feature", geometry }));
  assert.deepEqual(
    boundaries.findIntersectingCodes({ type: "FeatureCollection", features }),
    ["2080", "2081"],
  );
});

test("only known candidate codes can intersect", () => {
  const polygon = createPolygon([14, 59, 18, 62]);
  assert.deepEqual(
    boundaries.findIntersectingCodes(polygon, ["2081", "9999"]),
    ["2081"],
  );
});

test("the getters return null for an unknown code", () => {
  assert.equal(boundaries.getGeometry("9999"), null);
  assert.equal(boundaries.getBbox("9999"), null);
  assert.equal(boundaries.getCenter("9999"), null);
  assert.equal(boundaries.getCountyCenter("99"), null);
});

test("a file of another format is refused with the command that builds one", () => {
  assert.throws(
    () => createBoundaries({ type: "FeatureCollection", features: [] }),
    /npm run build:boundaries/,
  );
});

test("each bundled municipality contains its own center", () => {
  for (const { code } of MUNICIPALITIES) {
    const center = bundledBoundaries.getCenter(code);
    assert.equal(bundledBoundaries.findMunicipalityCode(center), code);
  }
});

test("each bundled county contains its own center", () => {
  for (const { code } of COUNTIES) {
    const center = bundledBoundaries.getCountyCenter(code);
    const municipalityCode = bundledBoundaries.findMunicipalityCode(center);
    assert.equal(getCountyCode(municipalityCode), code);
  }
});

test("Gotland's center is Visby, not the middle of its area", () => {
  const { lat, lon } = bundledBoundaries.getCenter("0980");
  assert.deepEqual([lat.toFixed(1), lon.toFixed(1)], ["57.6", "18.3"]);
});

test("Oslo and Mariehamn are in no municipality", () => {
  const { findMunicipalityCode } = bundledBoundaries;
  assert.equal(findMunicipalityCode({ lat: 59.91, lon: 10.75 }), null);
  assert.equal(findMunicipalityCode({ lat: 60.1, lon: 19.94 }), null);
});
