import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { parseSituation } from "../../relay/sources/traffic/parseSituation.js";
import { bundledBoundaries } from "../stub/data/bundledBoundaries.js";
import { createSituation } from "../stub/data/trafficSituation.js";

export const NOW = Date.parse("2027-01-10T12:00:00Z");

/** Returns the FeedItem that the app receives for `situation` at `now`, or null if it is dropped. */
export function parseWireSituation(situation, now = NOW) {
  const { item } = parseSituation(situation, {
    boundaries: bundledBoundaries,
    now,
  });
  return item && createFeedItem(JSON.parse(JSON.stringify(item)));
}

/** As parseWireSituation, for the options of createSituation. */
export function parseTrafficItem(options) {
  return parseWireSituation(createSituation({ now: NOW, ...options }));
}
