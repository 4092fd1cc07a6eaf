import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { parseFeedItems } from "@vardkase/domain/feedItem.js";
import { parseEvent } from "../../relay/sources/police/parseEvent.js";
import { parseSituation } from "../../relay/sources/traffic/parseSituation.js";
import { generateSituations } from "../stub/data/generateSituations.js";
import { generatePoliceEvents } from "../stub/data/policeEvents.js";

const boundaries = createBoundaries(boundariesFile);

function passThroughJson(items) {
  return parseFeedItems(JSON.parse(JSON.stringify({ items })));
}

/** Returns the FeedItems that the app holds for generateSituations(options). */
export function createNationalTrafficItems(options) {
  const items = generateSituations(options).map(
    (situation) =>
      parseSituation(situation, { boundaries, now: options.now }).item,
  );
  return passThroughJson(items.filter(Boolean));
}

/** Returns the FeedItems that the app holds for generatePoliceEvents(options). */
export function createNationalPoliceItems(options) {
  return passThroughJson(
    generatePoliceEvents(options).map((event) =>
      parseEvent(event, { boundaries, now: options.now }),
    ),
  );
}
