import { bbox as getBbox } from "@turf/bbox";
import CheapRuler from "cheap-ruler";
import { doBboxesOverlap } from "./boundaries.js";
import { appliesToMunicipality } from "./feedItem.js";
import { getRoadDistanceMeters, getRoadGeometry } from "./roadSection.js";

export const TRAFFIC_RADII_KM = [10, 25, 50, 100];
export const DEFAULT_TRAFFIC_RADIUS_KM = 25;

// Covers the difference between the ruler's flat projection and the great circle.
const SEARCH_MARGIN_RATIO = 1.05;

/** Returns whether the road is closed, which an accident can also cause. */
export function isRoadClosed(item) {
  return item.kind === "closure" || item.isRoadClosed === true;
}

/**
 * Returns `{ item, distanceMeters }` for each of `items` within `radiusKm` of `origin`
 * (`{ lat, lon, municipalityCode }`), nearest first. A nationwide item, and one that names the
 * municipality but has no geometry, applies at the origin: it comes first, with a null distance.
 */
export function findNearbyTraffic(items, origin, radiusKm) {
  const searchBbox = new CheapRuler(origin.lat).bufferPoint(
    [origin.lon, origin.lat],
    radiusKm * SEARCH_MARGIN_RATIO,
  );
  const matches = [];
  for (const item of items) {
    const geometry = getRoadGeometry(item);
    if (item.isNationwide || !geometry) {
      if (appliesToMunicipality(item, origin.municipalityCode))
        matches.push({ item, distanceMeters: null });
    } else if (doBboxesOverlap(searchBbox, getBbox(geometry))) {
      const distanceMeters = getRoadDistanceMeters(item, origin);
      if (distanceMeters <= radiusKm * 1000)
        matches.push({ item, distanceMeters });
    }
  }
  return matches.sort(
    (first, second) =>
      (first.distanceMeters ?? -1) - (second.distanceMeters ?? -1),
  );
}
