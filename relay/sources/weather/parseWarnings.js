import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import {
  formatCountyCode,
  getMunicipalityCodesInCounty,
} from "@vardkase/domain/municipalities.js";
import { SourceError } from "../../SourceError.js";
import {
  compileAssertion,
  parseRecords,
  TEXT_SCHEMA,
  TIMESTAMP_SCHEMA,
} from "../shared/records.js";
import { parseWarningGeometry } from "./warningGeometry.js";

// SMHI has no page for a single warning.
const WARNINGS_PAGE_URL =
  "https://www.smhi.se/vader/prognoser-och-varningar/varningar-och-meddelanden";

const LEVEL_BY_CODE = {
  MESSAGE: "none",
  YELLOW: "yellow",
  ORANGE: "orange",
  RED: "red",
};

function createObjectSchema(properties, required) {
  return { type: "object", properties, required };
}

const ID_SCHEMA = { type: "integer" };
const DESCRIPTIONS_SCHEMA = {
  type: ["array", "null"],
  items: { type: "object" },
};

// Only what a warning cannot do without is required, so that a lesser change does not hide it.
const assertRecord = compileAssertion(
  createObjectSchema(
    {
      warning: createObjectSchema(
        {
          id: ID_SCHEMA,
          event: createObjectSchema({ sv: TEXT_SCHEMA }, ["sv"]),
          descriptions: DESCRIPTIONS_SCHEMA,
        },
        ["id", "event"],
      ),
      area: createObjectSchema(
        {
          id: ID_SCHEMA,
          published: TIMESTAMP_SCHEMA,
          warningLevel: createObjectSchema(
            { code: { enum: Object.keys(LEVEL_BY_CODE) } },
            ["code"],
          ),
          affectedAreas: {
            type: "array",
            minItems: 1,
            items: createObjectSchema({ id: ID_SCHEMA }, ["id"]),
          },
          descriptions: DESCRIPTIONS_SCHEMA,
        },
        ["id", "published", "warningLevel", "affectedAreas"],
      ),
    },
    ["warning", "area"],
  ),
);

function readString(object, key) {
  return typeof object?.[key] === "string" ? object[key].trim() : "";
}

/** Reads one of SMHI's `{ sv, en }` text objects, falling back to Swedish. */
function readText(text, language) {
  return readString(text, language) || readString(text, "sv");
}

function parseText({ warning, area }, language) {
  const read = (text) => readText(text, language);
  // A flood warning keeps its main text on the warning and not on the area.
  const sections = [
    ...(warning.descriptions ?? []),
    ...(area.descriptions ?? []),
  ]
    .map(({ title, text }) => ({ heading: read(title), text: read(text) }))
    .filter(({ text }) => text !== "");
  return {
    title: read(area.eventDescription) || read(warning.event),
    body: sections
      .map(({ heading, text }) => (heading ? `${heading}\n${text}` : text))
      .join("\n\n"),
    areaLabel:
      read(area.areaName) ||
      read(warning.areaName) ||
      area.affectedAreas.map(read).filter(Boolean).join(", ") ||
      null,
    headings: sections.map(({ heading }) => heading).filter(Boolean),
  };
}

function findMunicipalityCodes(affectedAreas, geometry, boundaries) {
  // The ids of counties are their codes as integers. Sea districts match no county.
  const countyCodes = affectedAreas.map(({ id }) => formatCountyCode(id));
  const candidateCodes = [...new Set(countyCodes)]
    .sort()
    .flatMap(getMunicipalityCodesInCounty);
  if (!geometry || boundaries.boundarySource !== "official") {
    return candidateCodes;
  }
  const codes = boundaries.findIntersectingCodes(geometry, candidateCodes);
  return codes.length > 0 ? codes : candidateCodes;
}

function parseWarningArea(record, boundaries) {
  assertRecord(record);
  const { warning, area } = record;
  const level = LEVEL_BY_CODE[area.warningLevel.code];
  const incidentId = `smhi:${warning.id}:${area.id}`;
  const updatedAt = parseIsoTimestamp(area.published);
  const geometry = parseWarningGeometry(area.area);
  const { headings, ...text } = parseText(record, "sv");
  const { headings: englishHeadings, ...englishText } = parseText(record, "en");
  const hasEnglish =
    englishText.title !== text.title || englishText.body !== text.body;

  return createFeedItem({
    id: `${incidentId}:${level}`,
    incidentId,
    source: "weather",
    kind: "warning",
    level,
    ...text,
    headings: [...new Set([...headings, ...englishHeadings])],
    translations: hasEnglish ? { en: englishText } : {},
    eventType: readString(warning.event, "code") || null,
    areas: findMunicipalityCodes(
      area.affectedAreas,
      geometry?.exact,
      boundaries,
    ),
    geometry: geometry?.simplified ?? null,
    publishedAt: parseIsoTimestamp(area.created) ?? updatedAt,
    updatedAt,
    validFrom: parseIsoTimestamp(area.approximateStart),
    validTo: parseIsoTimestamp(area.approximateEnd),
    sourceUrl: WARNINGS_PAGE_URL,
  });
}

/**
 * Maps SMHI's `warning.json` to `{ items, skippedCount }`, with one FeedItem for each warning area.
 * Throws a SourceError if `json` is not an array or every area is malformed.
 */
export function parseWarnings(json, { boundaries, logger }) {
  if (!Array.isArray(json)) {
    throw new SourceError("Weather response is not an array of warnings");
  }
  // A warning without a list of areas becomes one record, which fails validation.
  const records = json.flatMap((warning) =>
    Array.isArray(warning?.warningAreas)
      ? warning.warningAreas.map((area) => ({ warning, area }))
      : [{ warning }],
  );
  return parseRecords(
    records,
    (record) => parseWarningArea(record, boundaries),
    {
      label: "weather",
      logger,
    },
  );
}
