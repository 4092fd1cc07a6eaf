import { getLevelRank } from "./levels.js";

/** Returns a complete FeedItem: `fields` with a default for each optional field. */
export function createFeedItem(fields) {
  return {
    incidentId: fields.id,
    body: "",
    level: "none",
    areas: [],
    isNationwide: false,
    areaLabel: null,
    eventType: null,
    roadNumber: null,
    geometry: null,
    updatedAt: fields.publishedAt,
    validFrom: null,
    validTo: null,
    endedAt: null,
    sourceUrl: null,
    links: [],
    translations: {},
    ...fields,
  };
}

export function isExpired(item, now) {
  return item.validTo !== null && Date.parse(item.validTo) <= now;
}

export function isUpcoming(item, now) {
  return item.validFrom !== null && Date.parse(item.validFrom) > now;
}

/** Returns whether `item` is a VMA or a coloured weather warning that is current or upcoming. */
export function isActiveWarning(item, now) {
  return (
    item.level !== "none" && item.endedAt === null && !isExpired(item, now)
  );
}

export function appliesToMunicipality(item, municipalityCode) {
  return item.isNationwide || item.areas.includes(municipalityCode);
}

export function appliesToCounty(item, countyCode) {
  return (
    item.isNationwide || item.areas.some((code) => code.startsWith(countyCode))
  );
}

/** Sort comparator: newest `updatedAt` first. Times are UTC, so they sort as text, without parsing. */
export function compareByUpdatedAt(first, second) {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/** Sort comparator: highest level first, then newest `updatedAt`. */
export function compareByLevel(first, second) {
  return (
    getLevelRank(second.level) - getLevelRank(first.level) ||
    compareByUpdatedAt(first, second)
  );
}

/** Returns the authority's own title and body in `language`, or else the Swedish original. */
export function getItemText(item, language) {
  const translation = item.translations[language];
  return {
    title: translation?.title || item.title,
    body: translation?.body || item.body,
  };
}

/** Returns `json.items` as complete FeedItems. Throws if `json` is not a list of items. */
export function parseFeedItems(json) {
  const isValid =
    Array.isArray(json?.items) &&
    json.items.every(
      (item) =>
        typeof item?.id === "string" &&
        typeof item.title === "string" &&
        typeof item.publishedAt === "string",
    );
  if (!isValid) {
    throw new Error("Expected items to be an array of FeedItems");
  }
  return json.items.map(createFeedItem);
}
