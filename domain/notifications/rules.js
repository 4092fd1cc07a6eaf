import {
  appliesToMunicipality,
  compareByUpdatedAt,
  isExpired,
} from "../feedItem.js";
import { getLevelRank } from "../levels.js";

/** The kind of the items on each push topic. */
export const KIND_BY_TOPIC = {
  vma: "vma",
  weather: "warning",
  burnBan: "burnBan",
};

export function getSubscribedTopics(settings) {
  return [
    settings.subVma && "vma",
    settings.subWeatherMinLevel !== "off" && "weather",
    settings.subFireBan && "burnBan",
  ].filter(Boolean);
}

function isInArea(item, municipalityCodes) {
  return (
    item.isNationwide ||
    municipalityCodes.some((code) => appliesToMunicipality(item, code))
  );
}

/**
 * Decides whether `item` notifies. `context` is `{ settings, municipalityCodes, entries, now }`,
 * where `entries` is the NotifiedLog and `now` is in epoch milliseconds.
 */
export function shouldNotify(item, context) {
  const { settings, municipalityCodes, entries, now } = context;
  // A Cancel concerns whoever got the VMA, wherever they are now.
  const isCancel = item.kind === "vma" && item.endedAt !== null;
  if (!isCancel && !isInArea(item, municipalityCodes)) return false;

  const isSubscribed = getSubscribedTopics(settings).some(
    (topic) => KIND_BY_TOPIC[topic] === item.kind,
  );
  const isLogged = entries.some((entry) => entry.itemId === item.id);
  if (!isSubscribed || isLogged || isExpired(item, now)) return false;

  const loggedLevels = entries
    .filter((entry) => entry.incidentId === item.incidentId)
    .map((entry) => entry.level);
  // An earlier Cancel is logged with the level "none".
  if (isCancel)
    return loggedLevels.length > 0 && !loggedLevels.includes("none");
  if (item.kind !== "warning") return true;

  const rank = getLevelRank(item.level);
  return (
    rank >= getLevelRank(settings.subWeatherMinLevel) &&
    loggedLevels.every((level) => rank > getLevelRank(level))
  );
}

/** Returns the newest revision of each incident in `items`, highest level first. */
export function selectLatestRevisions(items) {
  const itemByIncidentId = new Map();
  for (const item of items) {
    const other = itemByIncidentId.get(item.incidentId);
    if (!other || compareByUpdatedAt(item, other) <= 0) {
      itemByIncidentId.set(item.incidentId, item);
    }
  }
  return [...itemByIncidentId.values()].sort(
    (first, second) => getLevelRank(second.level) - getLevelRank(first.level),
  );
}

/**
 * Returns whether the notification that `entry` logs has become untrue.
 * `item` is the incident's current revision, or undefined if it is no longer listed.
 */
export function isOutdated(entry, item, { municipalityCodes, now }) {
  if (item?.id !== entry.itemId || isExpired(item, now)) return true;
  return item.endedAt === null && !isInArea(item, municipalityCodes);
}
