import assert from "node:assert/strict";
import test from "node:test";
import {
  assertProperty,
  mutateJson,
} from "../../../dev/testing/arbitraries.js";
import { sampleGrid } from "./sampleGrid.js";
import { isFireRiskIndex } from "./timeSeries.js";

const VALID_TIME = "2027-07-10T12:00:00Z";

// 0, 3, 6 and 12 km north of the centre.
const CENTER = { lat: 62, lon: 17 };
const POSITIONS = [62, 62.027, 62.054, 62.108].map((lat) => [17, lat]);

function createGrid(values, coordinates = POSITIONS) {
  return {
    geometry: { coordinates },
    timeSeries: [
      { validTime: VALID_TIME, parameters: [{ name: "fwiindex", values }] },
    ],
  };
}

function sampleCenter(json, options) {
  return sampleGrid(json, {
    validTime: VALID_TIME,
    centers: [CENTER],
    mapping: null,
    ...options,
  });
}

test("takes the nearest point with an index, past fill values", () => {
  assert.deepEqual(sampleCenter(createGrid([15, 4, 2, 1])).indexes, [4]);
});

test("takes no index from over 10 km away", () => {
  assert.deepEqual(sampleCenter(createGrid([15, -1, 2.5, 6])).indexes, [null]);
});

test("a grid of -1 and fill values is out of season", () => {
  const { indexes, isInSeason } = sampleCenter(createGrid([-1, -1, 15, 15]));

  assert.deepEqual(indexes, [null]);
  assert.equal(isInSeason, false);
});

test("reads a grid without coordinates through an earlier mapping", () => {
  const { mapping } = sampleCenter(createGrid([15, 4, 2, 1]));
  const json = createGrid([15, 6, 2, 1], null);

  assert.deepEqual(sampleCenter(json, { mapping }).indexes, [6]);
});

test("returns null for a mapping of another value count", () => {
  const { mapping } = sampleCenter(createGrid([15, 4, 2, 1]));

  assert.equal(sampleCenter(createGrid([3, 3], null), { mapping }), null);
});

test("refuses a grid of unknown values instead of calling it out of season", () => {
  assert.throws(() => sampleCenter(createGrid([10, 20, 30, 40])), /no known/);
});

test("refuses a grid with latitude and longitude swapped", () => {
  const json = createGrid([3], [[CENTER.lat, CENTER.lon]]);

  assert.throws(() => sampleCenter(json), /covers no municipality/);
});

test("refuses the grid of another day", () => {
  const options = { validTime: "2027-07-11T12:00:00Z" };

  assert.throws(
    () => sampleCenter(createGrid([1, 1, 1, 1]), options),
    /validTime/,
  );
});

test("property: a damaged grid is refused by name or gives an index or null", () => {
  assertProperty(mutateJson(createGrid([15, 4, 2, 1])), (json) => {
    let index;
    try {
      [index] = sampleCenter(json).indexes;
    } catch (error) {
      return assert.match(error.message, /^(Fire risk grid|timeSeries row)/);
    }
    assert.ok(index === null || isFireRiskIndex(index));
  });
});
