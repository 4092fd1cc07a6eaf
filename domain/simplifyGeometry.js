import { bbox as computeBbox } from "@turf/bbox";
import simplify from "simplify-js";

const MAX_TOLERANCE_DEGREES = 0.005;
const TOLERANCE_TO_EXTENT_RATIO = 1 / 300;
const MIN_RING_LENGTH = 4;

/** Simplifies and rounds a line or ring in proportion to its extent, so a small one keeps its shape. */
function simplifyPositions(positions, minLength) {
  const [west, south, east, north] = computeBbox({
    type: "LineString",
    coordinates: positions,
  });
  const tolerance = Math.min(
    Math.max(east - west, north - south) * TOLERANCE_TO_EXTENT_RATIO,
    MAX_TOLERANCE_DEGREES,
  );
  const scale = tolerance >= 0.001 ? 1e3 : 1e4;
  const points = positions.map(([x, y]) => ({ x, y }));
  const simplifiedPoints = simplify(points, tolerance, true);
  return (simplifiedPoints.length >= minLength ? simplifiedPoints : points).map(
    ({ x, y }) => [
      Math.round(x * scale) / scale,
      Math.round(y * scale) / scale,
    ],
  );
}

/** Returns the coordinates of a GeoJSON LineString, moved by at most about 600 m. */
export function simplifyLine(positions) {
  return simplifyPositions(positions, 2);
}

/** Returns the coordinates of a GeoJSON Polygon, moved by at most about 600 m. */
export function simplifyPolygon(rings) {
  return rings.map((ring) => simplifyPositions(ring, MIN_RING_LENGTH));
}
