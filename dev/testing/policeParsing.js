import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { parseEvent } from "../../relay/sources/police/parseEvent.js";
import { bundledBoundaries } from "../stub/data/bundledBoundaries.js";

/** Returns the FeedItem that the app receives for `event` at `now`. */
export function parseWireEvent(event, now) {
  return createFeedItem(
    JSON.parse(
      JSON.stringify(parseEvent(event, { boundaries: bundledBoundaries, now })),
    ),
  );
}
