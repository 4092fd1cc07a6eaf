import { bbox as computeBbox } from "@turf/bbox";
import {
  getMunicipality,
  MUNICIPALITIES,
} from "@vardkase/domain/municipalities.js";

const SWEDEN_BBOX = [10, 54, 25, 70];
const MAX_LISTED_CODE_COUNT = 10;

function formatCodes(codes) {
  const listedCodes = codes.slice(0, MAX_LISTED_CODE_COUNT);
  return `${codes.length} ${JSON.stringify(listedCodes)}`;
}

function validateCodes(features) {
  const codes = new Set(
    features
      .filter(({ geometry }) => geometry?.type.endsWith("Polygon"))
      .map(({ properties }) => properties?.kommunkod),
  );
  const missingCodes = MUNICIPALITIES.map(({ code }) => code).filter(
    (code) => !codes.has(code),
  );
  const unknownCodes = [...codes].filter((code) => !getMunicipality(code));
  if (missingCodes.length > 0 || unknownCodes.length > 0) {
    throw new Error(
      `Expected polygons for exactly the ${MUNICIPALITIES.length} four-digit strings in "kommunkod"; ` +
        `missing: ${formatCodes(missingCodes)}, unknown: ${formatCodes(unknownCodes)}`,
    );
  }
}

function validateCoordinates(areas) {
  const bbox = computeBbox(areas, { recompute: true });
  const isInSweden =
    bbox[0] >= SWEDEN_BBOX[0] &&
    bbox[1] >= SWEDEN_BBOX[1] &&
    bbox[2] <= SWEDEN_BBOX[2] &&
    bbox[3] <= SWEDEN_BBOX[3];
  if (!isInSweden) {
    throw new Error(
      `Expected WGS 84 coordinates in longitude, latitude order within [${SWEDEN_BBOX}]; the input spans [${bbox}]`,
    );
  }
}

/** Throws unless `areas` covers exactly Sweden's municipalities, in longitude, latitude order. */
export function validateAreas(areas) {
  if (!Array.isArray(areas?.features)) {
    throw new Error("Expected a GeoJSON FeatureCollection");
  }
  validateCodes(areas.features);
  validateCoordinates(areas);
}
