import { bbox as getBbox } from "@turf/bbox";
import CheapRuler from "cheap-ruler";
import { distance as getGreatCircleDistanceKm } from "geokdbush";
import { simplifyLine } from "./simplifyGeometry.js";

/** Returns a Point, LineString or MultiLineString as a list of lines. A point is a line of one position. */
export function getLines({ type, coordinates }) {
  if (type === "Point") return [[coordinates]];
  return type === "LineString" ? [coordinates] : coordinates;
}

/** Returns `lines` as a simplified LineString or MultiLineString with its `bbox`, or null if none has two positions. */
export function createRoadSection(lines) {
  const coordinates = lines
    .filter((line) => line.length >= 2)
    .map(simplifyLine);
  if (coordinates.length === 0) return null;
  const geometry =
    coordinates.length === 1
      ? { type: "LineString", coordinates: coordinates[0] }
      : { type: "MultiLineString", coordinates };
  return { ...geometry, bbox: getBbox(geometry) };
}

/** Returns the road section of a traffic item, else its point, else null. */
export function getRoadGeometry(item) {
  return item.roadSection ?? item.geometry;
}

/** Returns the great-circle distance in metres from `{ lat, lon }` to the nearest point of a traffic item's road section, or null if it has no geometry. */
export function getRoadDistanceMeters(item, { lat, lon }) {
  const geometry = getRoadGeometry(item);
  if (!geometry) return null;

  // The ruler's flat projection only selects the nearest point.
  const ruler = new CheapRuler(lat);
  const distancesKm = getLines(geometry).map((line) => {
    const nearest =
      line.length === 1 ? line[0] : ruler.pointOnLine(line, [lon, lat]).point;
    return getGreatCircleDistanceKm(lon, lat, nearest[0], nearest[1]);
  });
  return Math.min(...distancesKm) * 1000;
}
