import assert from "node:assert/strict";
import { LEVELS } from "@vardkase/domain/levels.js";
import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";

function isTimestamp(value) {
  return typeof value === "string" && !Number.isNaN(Date.parse(value));
}

/** Asserts that every field of `item` has a type and value that the app can render. */
export function assertFeedItem(item) {
  const message = `invalid FeedItem: ${JSON.stringify(item)}`;
  const texts = [item, ...Object.values(item.translations)].flatMap(
    ({ title, body }) => [title, body],
  );
  const strings = [item.id, item.incidentId, item.areaLabel ?? "", ...texts];
  const optionalTimes = [item.validFrom, item.validTo, item.endedAt];
  const urls = [item.sourceUrl, ...item.links.map((link) => link.url)];

  assert.ok(
    strings.every((value) => typeof value === "string"),
    message,
  );
  assert.ok(LEVELS.includes(item.level), message);
  assert.ok(item.areas.every(getMunicipality), message);
  assert.ok([item.publishedAt, item.updatedAt].every(isTimestamp), message);
  assert.ok(
    optionalTimes.every((time) => time === null || isTimestamp(time)),
    message,
  );
  assert.ok(
    urls.every((url) => url === null || isHttpUrl(url)),
    message,
  );
}
