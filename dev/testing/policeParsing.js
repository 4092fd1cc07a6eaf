import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { parseEvent } from "../../relay/sources/police/parseEvent.js";

const boundaries = createBoundaries(boundariesFile);

/** Returns the FeedItem that the app receives for `event` at `now`. */
export function parseWireEvent(event, now) {
  return createFeedItem(
    JSON.parse(JSON.stringify(parseEvent(event, { boundaries, now }))),
  );
}
