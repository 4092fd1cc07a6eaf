import { compareByUpdatedAt, isUpcoming } from "@vardkase/domain/feedItem.js";
import {
  findNearbyTraffic,
  isRoadClosed,
  TRAFFIC_RADII_KM,
} from "@vardkase/domain/traffic.js";

export const TRAFFIC_FILTERS = [
  "all",
  "accident",
  "closure",
  "roadwork",
  "disruption",
];

/** Returns `rows` for each of TRAFFIC_FILTERS as `{ current, planned }`, in their order. */
function groupByFilter(rows, now) {
  const groups = Object.fromEntries(
    TRAFFIC_FILTERS.map((filter) => [filter, { current: [], planned: [] }]),
  );
  for (const row of rows) {
    const { item } = row;
    const section = isUpcoming(item, now) ? "planned" : "current";
    groups.all[section].push(row);
    (groups[item.kind] ?? groups.disruption)[section].push(row);
    if (item.kind !== "closure" && isRoadClosed(item))
      groups.closure[section].push(row);
  }
  return groups;
}

/** Does the work that depends on neither radius nor filter, so that changing them measures no distance. */
export function createTrafficIndex(items, origin, now) {
  const newestRows = [...items]
    .sort(compareByUpdatedAt)
    .map((item) => ({ item }));
  const nearestRows = origin
    ? findNearbyTraffic(items, origin, TRAFFIC_RADII_KM.at(-1))
    : [];
  return {
    country: groupByFilter(newestRows, now),
    nearby: groupByFilter(nearestRows, now),
  };
}

function selectGroup(index, radiusKm, filter) {
  if (radiusKm === null) return index.country[filter];
  const isWithinRadius = (row) => (row.distanceMeters ?? 0) <= radiusKm * 1000;
  const { current, planned } = index.nearby[filter];
  return {
    current: current.filter(isWithinRadius),
    planned: planned.filter(isWithinRadius),
  };
}

/**
 * Returns the list's `rows` and the `countByFilter` within `radiusKm`, nearest first, or for the
 * whole country if it is null, newest first. Planned work has its own section at the end.
 */
export function selectTrafficRows(index, { radiusKm, filter, t }) {
  const countByFilter = {};
  for (const name of TRAFFIC_FILTERS) {
    const { current, planned } = selectGroup(index, radiusKm, name);
    countByFilter[name] = current.length + planned.length;
  }
  const { current, planned } = selectGroup(index, radiusKm, filter);
  const createSection = (key, rows) =>
    rows.length > 0 ? [{ heading: t(key) }].concat(rows) : [];
  const currentKey =
    radiusKm === null ? "traffic.section.newest" : "traffic.section.nearest";
  return {
    rows: createSection(currentKey, current).concat(
      createSection("traffic.section.planned", planned),
    ),
    countByFilter,
  };
}
