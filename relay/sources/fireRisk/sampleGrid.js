import { around } from "geokdbush";
import KDBush from "kdbush";
import {
  getIndexValues,
  isFireRiskIndex,
  NO_FORECAST_VALUE,
  parseFireRiskIndex,
} from "./timeSeries.js";

const MAX_DISTANCE_KM = 10;

function isPosition(position) {
  return Number.isFinite(position?.[0]) && Number.isFinite(position[1]);
}

/** Maps each centre to the nearest point with an index, or else to the nearest point at all. */
function createMapping(coordinates, values, centers) {
  const isValid =
    Array.isArray(coordinates) &&
    coordinates.length === values.length &&
    coordinates.every(isPosition);
  if (!isValid) {
    throw new Error(
      `Fire risk grid lacks a position for each of its ${values.length} values`,
    );
  }
  const spatialIndex = new KDBush(coordinates.length);
  for (const [lon, lat] of coordinates) spatialIndex.add(lon, lat);
  spatialIndex.finish();

  const hasIndex = (pointIndex) => isFireRiskIndex(values[pointIndex]);
  const findNearest = ({ lon, lat }, isCandidate) =>
    around(spatialIndex, lon, lat, 1, MAX_DISTANCE_KM, isCandidate)[0];
  const pointIndexes = centers.map(
    (center) => findNearest(center, hasIndex) ?? findNearest(center) ?? null,
  );
  if (pointIndexes.every((pointIndex) => pointIndex === null)) {
    throw new Error("Fire risk grid covers no municipality");
  }
  return { valueCount: values.length, pointIndexes };
}

/**
 * Reads SMHI's grid `json` for `validTime` at each of `centers`. `mapping` comes from an earlier
 * call, or is null to compute it from the grid's coordinates. Returns `{ mapping, indexes, isInSeason }`
 * with one index or null for each centre, or null if `mapping` is for a grid of another size.
 */
export function sampleGrid(json, { validTime, centers, mapping }) {
  const row = json?.timeSeries?.[0];
  const values = getIndexValues(row);
  if (Date.parse(row.validTime) !== Date.parse(validTime)) {
    throw new Error(`Fire risk grid is not for validTime ${validTime}`);
  }
  const isInSeason = values.some(isFireRiskIndex);
  if (!isInSeason && !values.includes(NO_FORECAST_VALUE)) {
    throw new Error("Fire risk grid has no known fwiindex value");
  }
  if (mapping && mapping.valueCount !== values.length) return null;

  const gridMapping =
    mapping ?? createMapping(json.geometry?.coordinates, values, centers);
  return {
    mapping: gridMapping,
    indexes: gridMapping.pointIndexes.map((pointIndex) =>
      pointIndex === null ? null : parseFireRiskIndex(values[pointIndex]),
    ),
    isInSeason,
  };
}
