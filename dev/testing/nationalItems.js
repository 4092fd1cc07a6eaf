import { generateSituations } from "../stub/data/generateSituations.js";
import { generatePoliceEvents } from "../stub/data/policeEvents.js";
import { parseWireEvent } from "./policeParsing.js";
import { parseWireSituation } from "./trafficParsing.js";

/** Returns the FeedItems that the app holds for generateSituations(options). */
export function createNationalTrafficItems(options) {
  return generateSituations(options)
    .map((situation) => parseWireSituation(situation, options.now))
    .filter(Boolean);
}

/** Returns the FeedItems that the app holds for generatePoliceEvents(options). */
export function createNationalPoliceItems(options) {
  return generatePoliceEvents(options).map((event) =>
    parseWireEvent(event, options.now),
  );
}
