import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import {
  compileAssertion,
  compileSchema,
  TEXT_SCHEMA,
  TIMESTAMP_SCHEMA,
} from "../shared/records.js";
import { parseRichText, selectHttpLinks } from "../shared/richText.js";
import { resolvePortalAreas } from "./portalAreas.js";

const PORTAL_URL = "https://www.krisinformation.se/";
// The time to parse deeply nested HTML grows with the square of its length.
const MAX_TEXT_LENGTH = 100_000;
const OPTIONAL_TEXT_SCHEMA = {
  type: ["string", "null"],
  maxLength: MAX_TEXT_LENGTH,
};
const OPTIONAL_LIST_SCHEMA = { type: ["array", "null"] };

const assertRecord = compileAssertion({
  type: "object",
  required: ["identifier", "headline", "published"],
  properties: {
    identifier: { anyOf: [TEXT_SCHEMA, { type: "integer" }] },
    headline: { ...TEXT_SCHEMA, maxLength: MAX_TEXT_LENGTH },
    published: TIMESTAMP_SCHEMA,
    preamble: OPTIONAL_TEXT_SCHEMA,
    bodytext: OPTIONAL_TEXT_SCHEMA,
    mobilebody: OPTIONAL_TEXT_SCHEMA,
    area: OPTIONAL_LIST_SCHEMA,
    links: OPTIONAL_LIST_SCHEMA,
    bodylinks: OPTIONAL_LIST_SCHEMA,
  },
});
const isArea = compileSchema({
  type: "object",
  required: ["description"],
  properties: { description: TEXT_SCHEMA },
});
const isLink = compileSchema({
  type: "object",
  required: ["url"],
  properties: { url: TEXT_SCHEMA, text: OPTIONAL_TEXT_SCHEMA },
});

/** The portal has served both PascalCase and camelCase keys at the same address. */
function lowerCaseKeys(object) {
  return Object.fromEntries(
    Object.entries(object ?? {}).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
}

function parseLinks(links) {
  return (links ?? [])
    .map(lowerCaseKeys)
    .filter((link) => isLink(link))
    .map((link) => ({
      text: parseRichText(link.text ?? "").text,
      url: link.url.trim(),
    }));
}

/**
 * Maps a record of Krisinformation.se's `/news` or `/vmas` to a news FeedItem whose id is
 * `createId(identifier)`. Returns null for a test record and throws for a malformed one.
 */
export function parsePortalRecord(rawRecord, createId) {
  const record = lowerCaseKeys(rawRecord);
  if (record.istest === true) return null;
  assertRecord(record);

  const preamble = parseRichText(record.preamble ?? "", PORTAL_URL);
  // Both fields hold the same text, but only mobileBody keeps its links.
  const body = parseRichText(
    record.mobilebody?.trim() || record.bodytext || "",
    PORTAL_URL,
  );
  const publishedAt = parseIsoTimestamp(record.published);
  return createFeedItem({
    id: createId(record.identifier),
    source: "crisis",
    kind: "news",
    title: parseRichText(record.headline).text,
    body: [preamble.text, body.text].filter(Boolean).join("\n\n"),
    ...resolvePortalAreas(
      (record.area ?? []).map(lowerCaseKeys).filter((area) => isArea(area)),
    ),
    publishedAt,
    updatedAt: parseIsoTimestamp(record.updated) ?? publishedAt,
    sourceUrl: isHttpUrl(record.web) ? record.web : PORTAL_URL,
    links: selectHttpLinks([
      ...parseLinks(record.links),
      ...parseLinks(record.bodylinks),
      ...preamble.links,
      ...body.links,
    ]),
  });
}
