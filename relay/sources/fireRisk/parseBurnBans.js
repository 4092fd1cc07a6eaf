import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { normalizeText } from "@vardkase/domain/text.js";
import { getStockholmOffsetMs } from "@vardkase/domain/time.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import { compileAssertion, parseRecords } from "../shared/records.js";

// The whole text is compared, because "inget eldningsförbud" (no ban) contains "eldningsförbud".
const STATUS_BY_TEXT = new Map([
  ["inget eldningsförbud", { burnBan: "none", strictness: 0 }],
  ["annat eldningsförbud", { burnBan: "ban", strictness: 2 }],
  ["eldningsförbud", { burnBan: "ban", strictness: 3 }],
  ["skärpt eldningsförbud", { burnBan: "ban", strictness: 4 }],
]);

// An unknown text could be a ban, so it outranks "none".
const UNKNOWN_STATUS = { burnBan: "unknown", strictness: 1 };

const STATUS_TEXT_SCHEMA = { type: ["string", "null"] };

const assertFeature = compileAssertion({
  type: "object",
  required: ["attributes"],
  properties: {
    attributes: {
      type: "object",
      required: ["KKOD", "STATUS"],
      properties: {
        KKOD: { enum: MUNICIPALITIES.map(({ code }) => code) },
        STATUS: STATUS_TEXT_SCHEMA,
      },
    },
  },
});

const assertPointResponse = compileAssertion({
  type: "object",
  required: ["fireProhibition"],
  properties: {
    fireProhibition: {
      type: "object",
      required: ["status"],
      properties: { status: STATUS_TEXT_SCHEMA },
    },
  },
});

function getStatus(statusText) {
  return STATUS_BY_TEXT.get(normalizeText(statusText ?? "")) ?? UNKNOWN_STATUS;
}

function getStrictness(ban) {
  return getStatus(ban.burnBanDetails.statusText).strictness;
}

function parseText(value) {
  return (typeof value === "string" && value.trim()) || null;
}

function parseEpochMs(value) {
  // toJSON gives null for a time out of range, where toISOString throws.
  return typeof value === "number"
    ? parseIsoTimestamp(new Date(value).toJSON())
    : null;
}

/** Returns a Swedish local time without an offset in UTC, or null. */
function parseLocalTimestamp(value) {
  const asUtc = parseIsoTimestamp(`${parseText(value)}Z`);
  if (asUtc === null) return null;
  const timestamp = Date.parse(asUtc);
  return parseEpochMs(timestamp - getStockholmOffsetMs(timestamp));
}

/** Returns the ban's fields of a FireRisk. A malformed detail never hides the status. */
function createBan({ status, description, authority, url, startsAt }) {
  const link = parseText(url);
  return {
    burnBan: getStatus(status).burnBan,
    burnBanDetails: {
      statusText: parseText(status),
      description: parseText(description),
      authority: parseText(authority),
      url: isHttpUrl(link) ? link : null,
      startsAt,
    },
  };
}

function parseFeature(feature) {
  assertFeature(feature);
  const { attributes } = feature;
  const ban = createBan({
    status: attributes.STATUS,
    description: attributes.BESKRIVNIN,
    authority: attributes.BESL_MYND,
    url: attributes.URL,
    startsAt: parseEpochMs(attributes.STARTDATUM),
  });
  return { code: attributes.KKOD, ban };
}

/** Returns `{ banByCode, skippedCount }` for the ban layer's `features`. The strictest row of a code wins. */
export function parseBurnBanFeatures(features, logger) {
  const { items: rows, skippedCount } = parseRecords(features, parseFeature, {
    label: "burning ban",
    logger,
  });
  const banByCode = {};
  for (const { code, ban } of rows) {
    if (
      !banByCode[code] ||
      getStrictness(ban) > getStrictness(banByCode[code])
    ) {
      banByCode[code] = ban;
    }
  }
  return { banByCode, skippedCount };
}

/** Returns `{ burnBan, burnBanDetails }` for a FireProhibition response, whose own codes are unreliable. */
export function parsePointBurnBan(json) {
  assertPointResponse(json);
  const { fireProhibition } = json;
  return createBan({
    ...fireProhibition,
    startsAt: parseLocalTimestamp(fireProhibition.startDate),
  });
}
