import { getRoadDistanceMeters } from "@vardkase/domain/roadSection.js";

/** Returns the distance from `origin` to a traffic item, or null if `origin` is null or the item has no single location. */
export function getTrafficDistanceMeters(item, origin) {
  return origin === null || item.isNationwide
    ? null
    : getRoadDistanceMeters(item, origin);
}
