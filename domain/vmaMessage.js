import { createFeedItem } from "./feedItem.js";
import { parseIsoTimestamp } from "./isoTimestamp.js";
import {
  getMunicipality,
  getMunicipalityCodesInCounty,
} from "./municipalities.js";
import { isHttpUrl } from "./urls.js";

const DEFAULT_TITLE = "Viktigt meddelande till allmänheten (VMA)";
const NATIONWIDE_GEOCODE = "00";

// CAP 1.2 values that are valid but never a public warning. Any other value is malformed.
const IGNORED_STATUSES = ["Exercise", "Test", "System", "Draft"];
const IGNORED_SCOPES = ["Restricted", "Private"];
const IGNORED_MESSAGE_TYPES = ["Ack", "Error"];

/** Returns the FeedItem id for an SR message identifier or incident identifier. */
export function createVmaId(identifier) {
  return `vma:${identifier}`;
}

function isText(value) {
  return typeof value === "string" && value.trim() !== "";
}

function getObjects(value) {
  return Array.isArray(value)
    ? value.filter((element) => typeof element === "object" && element !== null)
    : [];
}

/** `references` is a space-separated list of "sender,identifier,sent". */
function parseReferencedIds(references) {
  if (!isText(references)) return [];
  return references
    .split(/\s+/)
    .map((reference) => reference.split(",")[1])
    .filter(isText)
    .map(createVmaId);
}

function parseAreas(info) {
  const areas = getObjects(info.area);
  const geocodes = areas
    .flatMap((area) => getObjects(area.geocode))
    .map((geocode) => geocode.value);
  const codes = geocodes.flatMap((geocode) =>
    getMunicipality(geocode)
      ? [geocode]
      : getMunicipalityCodesInCounty(geocode),
  );
  const labels = areas.map((area) => area.areaDesc).filter(isText);
  const isNationwide =
    geocodes.includes(NATIONWIDE_GEOCODE) || codes.length === 0;
  return {
    areas: isNationwide ? [] : [...new Set(codes)].sort(),
    isNationwide,
    areaLabel: [...new Set(labels)].join(", ") || null,
  };
}

function parseText(info) {
  return {
    title: isText(info.event) ? info.event : DEFAULT_TITLE,
    body: [info.description, info.instruction].filter(isText).join("\n\n"),
  };
}

function findInfo(infos, language) {
  return infos.find(
    (info) => isText(info.language) && info.language.startsWith(language),
  );
}

function parseItem(record, { id, incidentId, sentAt }) {
  const infos = getObjects(record.info).filter((info) =>
    isText(info.description),
  );
  const info = findInfo(infos, "sv") ?? infos[0];
  if (!info) return null;
  const englishInfo = findInfo(infos, "en");
  return createFeedItem({
    id,
    incidentId,
    source: "crisis",
    kind: "vma",
    level: "vma",
    ...parseText(info),
    ...parseAreas(info),
    publishedAt: sentAt,
    validTo: parseIsoTimestamp(info.expires),
    sourceUrl: isHttpUrl(info.web) ? info.web : null,
    translations: englishInfo ? { en: parseText(englishInfo) } : {},
  });
}

/** Returns whether `record` is an exercise, a test or another message that is not for the public. */
export function isIgnoredVmaMessage(record) {
  return (
    IGNORED_STATUSES.includes(record?.status) ||
    IGNORED_SCOPES.includes(record?.scope) ||
    IGNORED_MESSAGE_TYPES.includes(record?.msgType)
  );
}

/**
 * Parses one element of SR's `alerts` to `{ id, incidentId, sentAt, referencedIds, item }`,
 * where `item` is null for a Cancel. Returns null if `record` is malformed.
 */
export function parseVmaMessage(record) {
  if (record?.status !== "Actual" || record.scope !== "Public") return null;
  const sentAt = parseIsoTimestamp(record.sent);
  if (!isText(record.identifier) || sentAt === null) return null;

  const id = createVmaId(record.identifier);
  const referencedIds = parseReferencedIds(record.references);
  const incidentId = isText(record.incidents)
    ? createVmaId(record.incidents)
    : referencedIds[0];
  const header = { id, incidentId: incidentId ?? id, sentAt, referencedIds };

  if (record.msgType === "Cancel") {
    return incidentId ? { ...header, item: null } : null;
  }
  if (record.msgType !== "Alert" && record.msgType !== "Update") return null;
  const item = parseItem(record, header);
  return item && { ...header, item };
}
