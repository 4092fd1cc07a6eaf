import assert from "node:assert/strict";
import { test } from "node:test";
import { createRoadSection, getRoadDistanceMeters } from "./roadSection.js";

const METERS_PER_LATITUDE_DEGREE = 111_195;

function assertDistance(item, position, expectedMeters) {
  const distanceMeters = getRoadDistanceMeters(item, position);
  assert.ok(
    Math.abs(distanceMeters - expectedMeters) < 5,
    `${distanceMeters} m is not ${expectedMeters} m`,
  );
}

test("measures the great circle to a point", () => {
  assertDistance(
    { geometry: { type: "Point", coordinates: [17, 66] } },
    { lat: 56, lon: 17 },
    10 * METERS_PER_LATITUDE_DEGREE,
  );
});

test("measures to the road between two distant vertices, not to the item's point", () => {
  const item = {
    geometry: { type: "Point", coordinates: [16.5, 62] },
    roadSection: createRoadSection([
      [
        [16.5, 62],
        [17.5, 62],
      ],
    ]),
  };

  assertDistance(
    item,
    { lat: 62.01, lon: 17 },
    METERS_PER_LATITUDE_DEGREE / 100,
  );
});

test("does not bridge the gap between two lines", () => {
  const geometry = createRoadSection([
    [
      [17, 61],
      [17, 61.5],
    ],
    [
      [17, 62.1],
      [17, 63],
    ],
  ]);

  assertDistance(
    { geometry },
    { lat: 62, lon: 17 },
    METERS_PER_LATITUDE_DEGREE / 10,
  );
});

test("measures to a section of zero length", () => {
  assertDistance(
    {
      geometry: createRoadSection([
        [
          [17, 62],
          [17, 62],
        ],
      ]),
    },
    { lat: 62.1, lon: 17 },
    METERS_PER_LATITUDE_DEGREE / 10,
  );
});

test("gives no distance without a geometry", () => {
  assert.equal(
    getRoadDistanceMeters({ geometry: null }, { lat: 62, lon: 17 }),
    null,
  );
});

test("a single position is not a road section", () => {
  assert.equal(createRoadSection([[[17, 62]]]), null);
});
