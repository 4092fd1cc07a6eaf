import { wktToGeoJSON } from "@terraformer/wkt";
import {
  formatCountyCode,
  getMunicipalityCodesInCounty,
} from "@vardkase/domain/municipalities.js";
import { createRoadSection, getLines } from "@vardkase/domain/roadSection.js";

const NATIONWIDE_COUNTY_NUMBER = 0;
const DEPRECATED_STOCKHOLM_COUNTY_NUMBER = 2;
// About 10 m
const POINT_SCALE = 1e4;

// Sweden and its neighbours. This also rejects SWEREF 99 metres, swapped axes and 0, 0.
function isPlausiblePosition([lon, lat]) {
  return lon > 0 && lon < 35 && lat > 50 && lat < 72;
}

/** Returns the lines of the WKT `text` if it is one of `types`, else null. A point is one line of one position. */
function parseWktLines(text, types) {
  try {
    const geometry = wktToGeoJSON(text);
    if (!types.includes(geometry.type)) return null;
    const lines = getLines(geometry);
    const isUsable =
      lines.flat().length > 0 &&
      lines.every((line) => line.every(isPlausiblePosition));
    return isUsable ? lines : null;
  } catch {
    return null;
  }
}

/** Returns the lines of the first of `deviations` that has a usable `Geometry[field]`, else []. */
function findLines(deviations, field, types) {
  for (const { Geometry } of deviations) {
    const text = Geometry?.[field]?.WGS84;
    const lines = text && parseWktLines(text, types);
    if (lines) return lines;
  }
  return [];
}

function createPoint([lon, lat]) {
  const coordinates = [lon, lat].map(
    (degrees) => Math.round(degrees * POINT_SCALE) / POINT_SCALE,
  );
  return { type: "Point", coordinates };
}

function getCountyAreas(countyNumbers) {
  return countyNumbers
    .map((number) =>
      number === DEPRECATED_STOCKHOLM_COUNTY_NUMBER ? 1 : number,
    )
    .map(formatCountyCode)
    .flatMap(getMunicipalityCodesInCounty);
}

/**
 * Returns the FeedItem fields that locate a situation: `geometry` (its point, else its line),
 * `roadSection` (the line, if there is also a point), `areas` and `isNationwide`.
 */
export function locateSituation(deviations, boundaries) {
  const [pointPosition] = findLines(deviations, "Point", ["Point"]).flat();
  const lines = findLines(deviations, "Line", [
    "LineString",
    "MultiLineString",
  ]);
  const point = pointPosition && createPoint(pointPosition);
  const roadSection = createRoadSection(lines);

  const countyNumbers = deviations.flatMap(({ CountyNo = [] }) => CountyNo);
  const municipalityCodes = [point, roadSection]
    .filter(Boolean)
    .flatMap((geometry) => getLines(geometry).flat())
    .map(([lon, lat]) => boundaries.findMunicipalityCode({ lat, lon }))
    .filter(Boolean);
  const areas =
    municipalityCodes.length > 0
      ? municipalityCodes
      : getCountyAreas(countyNumbers);

  return {
    geometry: point ?? roadSection ?? undefined,
    roadSection: (point && roadSection) ?? undefined,
    areas: [...new Set(areas)].sort(),
    isNationwide: countyNumbers.includes(NATIONWIDE_COUNTY_NUMBER) || undefined,
  };
}
