import assert from "node:assert/strict";
import {
  findNearestRows,
  getDistanceMeters,
} from "@vardkase/domain/shelters/nearest.js";
import { parseShelterRegister } from "@vardkase/domain/shelters/register.js";
import { authority } from "../../dev/stub/authorities/mcfShelters.js";
import {
  readRecordedShelters,
  RECORDED_REGISTER_PATTERN,
} from "../../dev/stub/data/readRecordedShelters.js";
import {
  findNearestByBruteForce,
  listShelters,
} from "../../dev/testing/shelterFixtures.js";
import { createSheltersSource } from "../../relay/sources/shelters/index.js";

const QUERY_ROW_INTERVAL = 4000;

const selectFields = ({ address, municipalityCode, capacity, isRestricted }) =>
  JSON.stringify([address, municipalityCode, capacity, isRestricted]);

function assertSameShelters(publishedShelters, recordedShelters) {
  const publishedById = new Map(
    publishedShelters.map((shelter) => [shelter.id, shelter]),
  );
  for (const recorded of recordedShelters) {
    const published = publishedById.get(recorded.id);
    assert.ok(published, `shelter ${recorded.id} is missing`);
    assert.equal(selectFields(published), selectFields(recorded));
    assert.ok(
      getDistanceMeters(published, recorded) < 1,
      `shelter ${recorded.id} has moved`,
    );
  }
}

function assertNearestRows(register, shelters) {
  for (
    let rowIndex = 0;
    rowIndex < shelters.length;
    rowIndex += QUERY_ROW_INTERVAL
  ) {
    assert.deepEqual(
      findNearestRows(register, shelters[rowIndex]).map(
        (nearestIndex) => shelters[nearestIndex],
      ),
      findNearestByBruteForce(shelters, shelters[rowIndex]),
    );
  }
}

export const sampleCheck = {
  directory: "shelters",
  filePattern: RECORDED_REGISTER_PATTERN,
  async checkFile({ filePath, pollSource }) {
    const recordedShelters = readRecordedShelters(filePath);
    const result = await pollSource(createSheltersSource, {
      authority: authority.name,
      state: { shelters: recordedShelters },
      now: Date.now(),
    });
    const register = parseShelterRegister(result.payload);
    const shelters = listShelters(register);
    assertSameShelters(shelters, recordedShelters);
    assertNearestRows(register, shelters);
    return result;
  },
};
