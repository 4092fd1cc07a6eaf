import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { findMunicipalityByName } from "@vardkase/domain/municipalities.js";
import { createRandom } from "./random.js";

export const RECORDED_REGISTER_PATTERN = /^arcgis_full_.*\.geojson\.gz$/;

/**
 * Returns the Shelters in a gzipped GeoJSON copy of the register. The copy lacks shelter numbers
 * and restrictions, so those are invented, with the gaps and check digits that affect compression.
 */
export function readRecordedShelters(filePath) {
  const random = createRandom(1);
  const { features } = JSON.parse(gunzipSync(readFileSync(filePath)));
  let serialNumber = 100_000;

  return features.map(({ geometry, properties }) => {
    serialNumber += 1 + Math.floor(random() * 2.5);
    return {
      id: `${serialNumber}-${Math.floor(random() * 10)}`,
      address: properties.adresse?.trim() ?? "",
      municipalityName: properties.sted,
      municipalityCode: findMunicipalityByName(properties.sted)?.code,
      capacity: properties.plasser,
      lat: geometry.coordinates[1],
      lon: geometry.coordinates[0],
      isRestricted: random() < 0.01,
    };
  });
}
