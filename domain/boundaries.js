import { bbox as computeBbox } from "@turf/bbox";
import { booleanIntersects } from "@turf/boolean-intersects";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { coordAll, flattenEach } from "@turf/meta";
import CheapRuler from "cheap-ruler";
import { feature as decodeFeature } from "topojson-client";

const BOUNDARY_SOURCES = ["official", "approximate"];
const FALLBACK_DISTANCE_KM = 1;
// Warnings for sea level follow a simplified coastline, which can miss the municipality.
const LINE_TOLERANCE_KM = 5;
const SECTION_SEGMENT_COUNT = 50;
// In all 21 counties, the seat is the municipality whose code ends in 80.
const COUNTY_SEAT_SUFFIX = "80";

export function doBboxesOverlap([west, south, east, north], other) {
  return (
    west <= other[2] &&
    east >= other[0] &&
    south <= other[3] &&
    north >= other[1]
  );
}

function bufferBbox(bbox, distanceKm) {
  // Degrees of longitude are shortest at the northern edge.
  return new CheapRuler(bbox[3]).bufferBBox(bbox, distanceKm);
}

function getRings({ type, coordinates }) {
  return type === "Polygon" ? coordinates : coordinates.flat();
}

/** Returns the distance in km from `position` to the nearest of `lines`. */
function getDistanceToLines(position, lines) {
  const ruler = new CheapRuler(position[1]);
  let distance = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      distance = Math.min(
        distance,
        ruler.pointToSegmentDistance(position, line[index - 1], line[index]),
      );
    }
  }
  return distance;
}

function isAnyVertexNear(geometry, lines, searchBbox) {
  return coordAll(geometry).some(
    ([lon, lat]) =>
      doBboxesOverlap([lon, lat, lon, lat], searchBbox) &&
      getDistanceToLines([lon, lat], lines) <= LINE_TOLERANCE_KM,
  );
}

/** Short sections have small bboxes, so each is compared with few municipalities. */
function splitLine(coordinates) {
  const sections = [];
  for (
    let index = 0;
    index < coordinates.length - 1;
    index += SECTION_SEGMENT_COUNT
  ) {
    sections.push({
      type: "LineString",
      coordinates: coordinates.slice(index, index + SECTION_SEGMENT_COUNT + 1),
    });
  }
  return sections;
}

/** Splits any GeoJSON into single geometries, each with the bbox that it can affect. */
function splitIntoParts(geoJson) {
  const parts = [];
  flattenEach(geoJson, ({ geometry }) => {
    if (geometry?.type === "LineString") {
      for (const section of splitLine(geometry.coordinates)) {
        const searchBbox = bufferBbox(computeBbox(section), LINE_TOLERANCE_KM);
        parts.push({ geometry: section, isLine: true, searchBbox });
      }
    } else if (geometry) {
      const searchBbox = computeBbox(geometry, { recompute: true });
      parts.push({ geometry, isLine: false, searchBbox });
    }
  });
  return parts;
}

/**
 * Creates the lookups for a file written by `npm run build:boundaries`. Each geometry in the file
 * carries its `bbox` and `properties.center`, so a polygon is decoded only when it is needed.
 * The getters return null for an unknown code.
 */
export function createBoundaries({ boundarySource, topology }) {
  const entries = topology?.objects?.municipalities?.geometries;
  if (!BOUNDARY_SOURCES.includes(boundarySource) || !entries) {
    throw new Error(
      "Invalid boundaries file: expected { boundarySource, topology } from `npm run build:boundaries`",
    );
  }
  const entryByCode = new Map(entries.map((entry) => [entry.id, entry]));
  const geometryByCode = new Map();

  /** Returns a GeoJSON Polygon or MultiPolygon. */
  function getGeometry(code) {
    if (!entryByCode.has(code)) return null;
    if (!geometryByCode.has(code)) {
      const { geometry } = decodeFeature(topology, entryByCode.get(code));
      geometryByCode.set(code, geometry);
    }
    return geometryByCode.get(code);
  }

  /** Returns `[west, south, east, north]`. */
  function getBbox(code) {
    return entryByCode.get(code)?.bbox ?? null;
  }

  /** Returns `{ lat, lon }` of the municipality's main locality. */
  function getCenter(code) {
    if (!entryByCode.has(code)) return null;
    const [lon, lat] = entryByCode.get(code).properties.center;
    return { lat, lon };
  }

  /** Returns `{ lat, lon }` of the county seat. */
  function getCountyCenter(countyCode) {
    return getCenter(`${countyCode}${COUNTY_SEAT_SUFFIX}`);
  }

  function findNearestCode(position, codes) {
    let nearest = { code: null, distance: FALLBACK_DISTANCE_KM };
    for (const code of codes) {
      const distance = getDistanceToLines(
        position,
        getRings(getGeometry(code)),
      );
      if (distance <= nearest.distance) nearest = { code, distance };
    }
    return nearest.code;
  }

  function findCodesInBbox(searchBbox) {
    return entries
      .filter(({ bbox }) => doBboxesOverlap(bbox, searchBbox))
      .map(({ id }) => id);
  }

  /** Returns the code that contains the point, else the nearest within 1 km, else null. */
  function findMunicipalityCode({ lat, lon }) {
    if (!Number.isFinite(lat) || !Number.isFinite(lon)) return null;
    const position = [lon, lat];
    const codes = findCodesInBbox(
      bufferBbox([lon, lat, lon, lat], FALLBACK_DISTANCE_KM),
    );
    return (
      codes.find((code) =>
        booleanPointInPolygon(position, getGeometry(code)),
      ) ?? findNearestCode(position, codes)
    );
  }

  function doesPartAffect({ geometry, isLine, searchBbox }, code) {
    const bbox = getBbox(code);
    if (!bbox || !doBboxesOverlap(bbox, searchBbox)) return false;
    const polygon = getGeometry(code);
    if (booleanIntersects(geometry, polygon)) return true;
    return (
      isLine &&
      (isAnyVertexNear(polygon, [geometry.coordinates], searchBbox) ||
        isAnyVertexNear(
          geometry,
          getRings(polygon),
          bufferBbox(bbox, LINE_TOLERANCE_KM),
        ))
    );
  }

  /**
   * Returns those of `candidateCodes` (default: all) that `geoJson` intersects or, for a line,
   * passes within 5 km. `geoJson` is a geometry, a Feature or a FeatureCollection.
   */
  function findIntersectingCodes(
    geoJson,
    candidateCodes = [...entryByCode.keys()],
  ) {
    const parts = splitIntoParts(geoJson);
    return candidateCodes.filter((code) =>
      parts.some((part) => doesPartAffect(part, code)),
    );
  }

  return {
    boundarySource,
    topology,
    findMunicipalityCode,
    findIntersectingCodes,
    findCodesInBbox,
    getGeometry,
    getBbox,
    getCenter,
    getCountyCenter,
  };
}
