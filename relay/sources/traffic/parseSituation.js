import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import {
  assertSituation,
  classifyDeviations,
  getEndTime,
  isClosure,
} from "./deviations.js";
import { locateSituation } from "./situationLocation.js";

// Trafikverket has no page for a single situation.
const TRAFFIC_PAGE_URL = "https://www.trafikverket.se/trafikinformation/vag/";

/** Returns the distinct, non-blank values of `fields` in `deviations`, field by field. */
function listTexts(deviations, ...fields) {
  const texts = fields.flatMap((field) =>
    deviations.map((deviation) => deviation[field]?.trim()),
  );
  return [...new Set(texts.filter(Boolean))];
}

function getValidity(deviation) {
  return {
    validFrom: parseIsoTimestamp(deviation.StartTime),
    validTo: parseIsoTimestamp(getEndTime(deviation)),
  };
}

function getPublicationTimes({
  MessageType,
  CreationTime,
  VersionTime,
  StartTime,
}) {
  const updateTime = VersionTime ?? CreationTime ?? StartTime;
  if (!updateTime)
    throw new Error("deviation has no VersionTime, CreationTime or StartTime");
  // A ferry route has one permanent record, created decades ago.
  const publicationTime =
    MessageType === "Färjor" ? updateTime : (CreationTime ?? updateTime);
  return {
    publishedAt: parseIsoTimestamp(publicationTime),
    updatedAt: parseIsoTimestamp(updateTime),
  };
}

/** The primary deviation gives the title. Its siblings fill the fields that it lacks. */
function getTexts(deviations) {
  const [primary] = deviations;
  const [title] = listTexts(
    [primary],
    "Header",
    "MessageCode",
    "MessageType",
    "Message",
  );
  if (!title)
    throw new Error(
      "deviation has no Header, MessageCode, MessageType or Message",
    );
  const findText = (...fields) => listTexts(deviations, ...fields)[0];
  const conditions = listTexts(
    deviations,
    "MessageCode",
    "TrafficRestrictionType",
    "TemporaryLimit",
  ).filter((text) => text !== title);

  return {
    title,
    body: listTexts(deviations, "Message").join("\n\n"),
    eventType: listTexts([primary], "MessageCode", "MessageType")[0],
    areaLabel: findText("LocationDescriptor", "RoadName"),
    roadNumber: findText("RoadNumber"),
    direction: findText("AffectedDirection"),
    severityText: findText("SeverityText"),
    conditions: conditions.length > 0 ? conditions : undefined,
    sourceUrl:
      listTexts(deviations, "WebLink").find(isHttpUrl) ?? TRAFFIC_PAGE_URL,
  };
}

/**
 * Maps a Situation to `{ id, item }`, where `item` is null if nothing in it disrupts traffic.
 * Fields that equal their FeedItem default are left undefined. Throws if `situation` is malformed.
 */
export function parseSituation(situation, { boundaries, now }) {
  if (situation?.Deleted === true)
    return { id: `traffic-${situation.Id}`, item: null };

  assertSituation(situation);
  const situationId = situation.Id ?? listTexts(situation.Deviation, "Id")[0];
  if (!situationId)
    throw new Error("neither the situation nor a deviation has an Id");
  const id = `traffic-${situationId}`;
  const classification = classifyDeviations(situation.Deviation, now);
  if (!classification) return { id, item: null };

  const { kind, current, later } = classification;
  const isClosed = current.some(isClosure);
  const laterClosure = isClosed ? undefined : later.find(isClosure);
  const item = {
    id,
    source: "traffic",
    kind,
    ...getTexts(current),
    ...getPublicationTimes(current[0]),
    ...getValidity(current[0]),
    ...locateSituation(current, boundaries),
    isRoadClosed: isClosed || undefined,
    plannedClosure: laterClosure && getValidity(laterClosure),
  };
  return { id, item };
}
