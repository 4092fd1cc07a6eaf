import { compareByUpdatedAt } from "@vardkase/domain/feedItem.js";
import { generateSituations } from "../stub/data/generateSituations.js";
import { generatePoliceEvents } from "../stub/data/policeEvents.js";
import { parseWireEvent } from "./policeParsing.js";
import { parseWireSituation } from "./trafficParsing.js";

/** Returns the FeedItems that the app holds for generateSituations(options), newest first as the relay sends them. */
export function createNationalTrafficItems(options) {
  return generateSituations(options)
    .map((situation) => parseWireSituation(situation, options.now))
    .filter(Boolean)
    .sort(compareByUpdatedAt);
}

/** Returns the FeedItems that the app holds for generatePoliceEvents(options), newest first as the relay sends them. */
export function createNationalPoliceItems(options) {
  return generatePoliceEvents(options)
    .map((event) => parseWireEvent(event, options.now))
    .sort(compareByUpdatedAt);
}
