import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import {
  findCountyByName,
  findMunicipalityByName,
  getCounty,
  getMunicipalityCodesInCounty,
} from "@vardkase/domain/municipalities.js";
import { DAY_MS } from "@vardkase/domain/time.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import { decodeHTMLStrict } from "entities";
import { compileAssertion, TEXT_SCHEMA } from "../shared/records.js";

const SITE_URL = "https://polisen.se";
const DATETIME_PATTERN =
  /^(\d{4}-\d\d-\d\d) +(\d\d?)(:\d\d:\d\d) *([+-]\d\d:\d\d)$/;

const assertEvent = compileAssertion({
  type: "object",
  required: ["id", "datetime", "name"],
  properties: {
    id: { type: "integer" },
    datetime: { type: "string" },
    name: TEXT_SCHEMA,
    summary: { type: "string" },
    url: { type: "string" },
    type: { type: "string" },
    location: { type: "object", properties: { name: { type: "string" } } },
  },
});

/** Converts Polisen's "2027-01-02 7:02:10 +01:00" to ISO 8601 in UTC, or returns null. */
export function parsePoliceDatetime(datetime) {
  const match = DATETIME_PATTERN.exec(datetime.trim());
  if (!match) return null;
  const [, date, hour, minuteAndSecond, offset] = match;
  return parseIsoTimestamp(
    `${date}T${hour.padStart(2, "0")}${minuteAndSecond}${offset}`,
  );
}

function decodeText(text = "") {
  return decodeHTMLStrict(text).trim();
}

function resolveSourceUrl(url) {
  const href =
    url && URL.canParse(url, SITE_URL) && new URL(url, SITE_URL).href;
  return isHttpUrl(href) ? href : undefined;
}

/** `locationName` is a county or a municipality. `title` names the municipality after its last comma. */
function findArea(locationName, title) {
  const titleSuffix = title.slice(title.lastIndexOf(",") + 1);
  const municipality =
    findMunicipalityByName(locationName) ?? findMunicipalityByName(titleSuffix);
  const county =
    findCountyByName(locationName) ??
    getCounty(municipality?.countyCode) ??
    findCountyByName(titleSuffix);
  const isInCounty = municipality && municipality.countyCode === county.code;
  return { county, municipality: isInCounty ? municipality : null };
}

/** Ignores `location.gps`, which is one fixed point for each county and never the scene. */
function locateEvent(locationName, title, boundaries) {
  const { county, municipality } = findArea(locationName, title);
  if (!county) return { areaLabel: locationName || undefined };

  const { lat, lon } = municipality
    ? boundaries.getCenter(municipality.code)
    : boundaries.getCountyCenter(county.code);
  return {
    areaLabel: (municipality ?? county).name,
    areas: municipality
      ? [municipality.code]
      : getMunicipalityCodesInCounty(county.code),
    geometry: { type: "Point", coordinates: [lon, lat] },
  };
}

/** Maps one of Polisen's events to a FeedItem without its default fields. Throws if it is malformed. */
export function parseEvent(event, { boundaries, now }) {
  assertEvent(event);
  const publishedAt = parsePoliceDatetime(event.datetime);
  // An event with a mistyped year would otherwise stay on top of every list.
  if (publishedAt === null || Date.parse(publishedAt) > now + DAY_MS) {
    throw new Error(
      `datetime of event ${event.id} is unreadable or in the future`,
    );
  }
  const title = decodeText(event.name);
  return {
    id: `police-${event.id}`,
    source: "police",
    kind: "police",
    title,
    body: decodeText(event.summary),
    eventType: decodeText(event.type) || undefined,
    publishedAt,
    sourceUrl: resolveSourceUrl(event.url),
    ...locateEvent(decodeText(event.location?.name), title, boundaries),
  };
}
