import { encodeShelterRegister } from "@vardkase/domain/shelters/encodeRegister.js";
import { parseShelterRegister } from "@vardkase/domain/shelters/register.js";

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
