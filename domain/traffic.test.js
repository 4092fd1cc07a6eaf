import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assertProperty } from "../dev/testing/arbitraries.js";
import { createFeedItem } from "./feedItem.js";
import { createRoadSection, getRoadDistanceMeters } from "./roadSection.js";
import { findNearbyTraffic, TRAFFIC_RADII_KM } from "./traffic.js";

const ORIGIN = { lat: 68, lon: 20, municipalityCode: "2584" };

const createItemAtLatitude = (id, lat) =>
  createFeedItem({
    id,
    geometry: { type: "Point", coordinates: [ORIGIN.lon, lat] },
  });
const findIds = (items, radiusKm) =>
  findNearbyTraffic(items, ORIGIN, radiusKm).map(({ item }) => item.id);

test("returns the items within the radius, nearest first", () => {
  const items = [
    createItemAtLatitude("22 km", 68.2),
    createItemAtLatitude("33 km", 68.3),
    createItemAtLatitude("11 km", 67.9),
  ];

  assert.deepEqual(findIds(items, 25), ["11 km", "22 km"]);
});

test("includes a road that crosses the radius with both ends outside it", () => {
  const geometry = createRoadSection([
    [
      [19, 68.01],
      [21, 68.01],
    ],
  ]);

  assert.deepEqual(findIds([createFeedItem({ id: "road", geometry })], 10), [
    "road",
  ]);
});

test("puts notices for the country and the municipality first, and omits another's", () => {
  const items = [
    createItemAtLatitude("point", 68),
    createFeedItem({ id: "country", isNationwide: true }),
    createFeedItem({ id: "municipality", areas: ["2584"] }),
    createFeedItem({ id: "elsewhere", areas: ["1280"] }),
  ];

  assert.deepEqual(findIds(items, 10), ["country", "municipality", "point"]);
});

test("property: the bbox shortcut never changes the result", () => {
  const position = fc.tuple(
    fc.double({ min: 17, max: 23, noNaN: true }),
    fc.double({ min: 66.8, max: 69.2, noNaN: true }),
  );
  const cases = fc.tuple(
    fc.array(position, { minLength: 2, maxLength: 3 }),
    fc.constantFrom(...TRAFFIC_RADII_KM),
  );

  assertProperty(cases, ([line, radiusKm]) => {
    const item = createFeedItem({
      id: "road",
      geometry: createRoadSection([line]),
    });
    const isWithinRadius =
      getRoadDistanceMeters(item, ORIGIN) <= radiusKm * 1000;
    assert.equal(findIds([item], radiusKm).length === 1, isWithinRadius);
  });
});
