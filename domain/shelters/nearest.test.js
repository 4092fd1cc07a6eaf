import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateShelters } from "../../dev/stub/data/generateShelters.js";
import { assertProperty } from "../../dev/testing/arbitraries.js";
import {
  createShelterRegister,
  findNearestByBruteForce,
  listShelters,
} from "../../dev/testing/shelterFixtures.js";
import {
  findNearestRows,
  getCompassDirection,
  getDistanceMeters,
} from "./nearest.js";
import { getShelterId } from "./register.js";

const SUNDSVALL = { lat: 62.3908, lon: 17.3069 };

const findNearestIds = (register, position) =>
  findNearestRows(register, position).map((rowIndex) =>
    getShelterId(register, rowIndex),
  );

function assertSameAsBruteForce(register, shelters, position) {
  assert.deepEqual(
    findNearestIds(register, position),
    findNearestByBruteForce(shelters, position).map(({ id }) => id),
  );
}

const degreesBetween = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

test("the nearest 50 equal those of brute force, in order, anywhere in and around Sweden", () => {
  const register = createShelterRegister(
    generateShelters({ count: 2000, seed: 7 }),
  );
  const shelters = listShelters(register);
  const position = fc.record({
    lat: degreesBetween(50, 72),
    lon: degreesBetween(5, 30),
  });

  assertProperty(position, (origin) =>
    assertSameAsBruteForce(register, shelters, origin),
  );
});

test("the nearest 50 equal those of brute force when shelters share coordinates at the cut-off", () => {
  // With at least 60 shelters on at most 12 points, most runs split one point's shelters at number 50.
  const shelter = fc.record({
    lat: fc.constantFrom(62.38, 62.39, 62.4),
    lon: fc.constantFrom(17.29, 17.3, 17.31, 17.32),
    capacity: fc.integer({ min: 1, max: 5 }),
  });
  const position = fc.record({
    lat: degreesBetween(62, 63),
    lon: degreesBetween(17, 18),
  });
  let splitCount = 0;

  assertProperty(
    fc.tuple(
      fc.array(shelter, { minLength: 60, maxLength: 400, size: "max" }),
      position,
    ),
    ([rows, origin]) => {
      const register = createShelterRegister(rows);
      const shelters = listShelters(register);
      assertSameAsBruteForce(register, shelters, origin);
      const [last, next] = findNearestByBruteForce(shelters, origin, 51).slice(
        49,
      );
      if (last.lat === next.lat && last.lon === next.lon) splitCount += 1;
    },
  );

  assert.ok(splitCount > 200);
});

test("at equal distance the larger shelter comes first, then the lower number", () => {
  const register = createShelterRegister([
    { id: "100003-0", capacity: 50 },
    { id: "100002-0", capacity: 50 },
    { id: "100004-0", capacity: 200 },
  ]);

  assert.deepEqual(findNearestIds(register, SUNDSVALL), [
    "100004-0",
    "100002-0",
    "100003-0",
  ]);
});

test("the distance is along the great circle", () => {
  const meters = getDistanceMeters(
    { lat: 59.3293, lon: 18.0686 },
    { lat: 57.7089, lon: 11.9746 },
  );

  assert.equal(Math.round(meters / 1000), 397);
});

test("each of the eight compass directions is named", () => {
  // At this latitude a degree of longitude is about half a degree of latitude.
  const offsets = {
    n: [1, -0.1],
    ne: [1, 2],
    e: [0, 2],
    se: [-1, 2],
    s: [-1, -0.1],
    sw: [-1, -2],
    w: [0, -2],
    nw: [1, -2],
  };

  for (const [expectedDirection, [north, east]] of Object.entries(offsets)) {
    const destination = {
      lat: SUNDSVALL.lat + north / 100,
      lon: SUNDSVALL.lon + east / 100,
    };
    assert.equal(
      getCompassDirection(SUNDSVALL, destination),
      expectedDirection,
    );
  }
});
