import { encodeShelterRegister } from "@vardkase/domain/shelters/encodeRegister.js";
import { getDistanceMeters } from "@vardkase/domain/shelters/nearest.js";
import {
  getShelter,
  parseShelterRegister,
} from "@vardkase/domain/shelters/register.js";

const DEFAULT_SHELTER = {
  address: "Storgatan 24",
  municipalityCode: "2281",
  capacity: 120,
  lat: 62.3917,
  lon: 17.3088,
  isRestricted: false,
};

/** Returns the `shelters` dataset for partial Shelters. The default is 140 m from central Sundsvall. */
export function createShelterPayload(shelters) {
  return encodeShelterRegister(
    shelters.map((shelter, index) => ({
      id: `${100_001 + index}-0`,
      ...DEFAULT_SHELTER,
      ...shelter,
    })),
  );
}

/** As createShelterPayload, but parsed, as the app's store holds it. */
export function createShelterRegister(shelters) {
  return parseShelterRegister(createShelterPayload(shelters));
}

/** Returns every Shelter of `register`, in row order. */
export function listShelters(register) {
  return Array.from({ length: register.rowCount }, (_, rowIndex) =>
    getShelter(register, rowIndex),
  );
}

/** The plain way to the nearest shelters, for comparison: compute every distance, then sort. */
export function findNearestByBruteForce(shelters, position, count = 50) {
  return shelters
    .map((shelter) => ({
      shelter,
      meters: getDistanceMeters(position, shelter),
    }))
    .sort(
      (first, second) =>
        first.meters - second.meters ||
        second.shelter.capacity - first.shelter.capacity ||
        (first.shelter.id < second.shelter.id ? -1 : 1),
    )
    .slice(0, count)
    .map(({ shelter }) => shelter);
}
