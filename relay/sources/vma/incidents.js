import { compareByUpdatedAt, isExpired } from "@vardkase/domain/feedItem.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { endVmaItem, isCancelledBy } from "@vardkase/domain/vma.js";
import { deduplicateBy } from "../shared/records.js";
import { isFromPortal, isSameIncident } from "./portalVmas.js";

const MISSING_TIMEOUT_MS = 2 * MINUTE_MS;
// Decades of cancellations at the usual rate of about 20 a year.
const MAX_CANCELLATION_COUNT = 1000;
// SR lets a VMA expire after 7 days.
const RECORD_RETENTION_MS = 7 * DAY_MS;
// A known text that the portal publishes this long after SR last listed it is a new warning.
const MAX_PORTAL_DELAY_MS = 12 * HOUR_MS;

/**
 * What the relay knows of VMAs. `records` holds one record for each incident:
 * - `item`: its latest revision, never in ended form
 * - `missingMs`: for how long successful polls have lacked it, or null while it is listed
 * - `lastListedAt`: when a feed last listed it
 * - `alias`: `{ portalId, srId }` if the portal published it first. Phones know it as
 *   `portalId`, which therefore replaces SR's ids, so that it notifies only once.
 */
export const INITIAL_INCIDENTS = { records: [], cancellations: [] };

function findCancellation({ item }, cancellations) {
  return cancellations.find((cancellation) =>
    isCancelledBy(item, cancellation),
  );
}

function createRecord(item, now) {
  return { item, missingMs: null, lastListedAt: now, alias: null };
}

function isRemoved(record) {
  return record.missingMs !== null && record.missingMs >= MISSING_TIMEOUT_MS;
}

function isRecordOf(record, srItem) {
  if (isFromPortal(record.item)) {
    return !isRemoved(record) && isSameIncident(record.item, srItem);
  }
  // An Update without `incidents` has the id of the message before it as its incidentId.
  return [record.item.incidentId, record.item.id].includes(srItem.incidentId);
}

function reviseRecord(record, srItem, now) {
  const { item } = record;
  if (isFromPortal(item)) {
    return {
      ...createRecord(srItem, now),
      alias: { portalId: item.id, srId: srItem.id },
    };
  }
  // SR's responses can step back in time between polls.
  const isOutdated = srItem.updatedAt < item.updatedAt;
  const { incidentId, publishedAt } = item;
  return {
    ...createRecord(
      isOutdated ? item : { ...srItem, incidentId, publishedAt },
      now,
    ),
    alias: record.alias,
  };
}

function isRetained(record, now) {
  return now - record.lastListedAt < RECORD_RETENTION_MS;
}

function mergeCancellations(first, second) {
  return deduplicateBy([...first.cancellations, ...second.cancellations], "id")
    .sort((left, right) => Date.parse(left.sentAt) - Date.parse(right.sentAt))
    .slice(-MAX_CANCELLATION_COUNT);
}

function markMissing(record, elapsedMs) {
  if (elapsedMs === null) return record;
  const missingMs =
    record.missingMs === null ? 0 : record.missingMs + elapsedMs;
  return { ...record, missingMs };
}

/**
 * Returns `incidents` updated with the result of parseVmaFeed. `elapsedMs` is the time of successful
 * polling that this poll adds, or null if the feed was incomplete and so proves no absence.
 */
export function applySrFeed(incidents, feed, { now, elapsedMs }) {
  const records = incidents.records.map((record) =>
    markMissing(record, elapsedMs),
  );
  for (const item of [...feed.cancelledItems, ...feed.items]) {
    const index = records.findIndex((record) => isRecordOf(record, item));
    if (index === -1) records.push(createRecord(item, now));
    else records[index] = reviseRecord(records[index], item, now);
  }
  return {
    records: records.filter((record) => isRetained(record, now)),
    cancellations: mergeCancellations(incidents, feed),
  };
}

function isRepeatedBy(record, portalItem, cancellations) {
  if (isFromPortal(record.item)) return false;
  if (record.alias?.portalId === portalItem.id) return true;
  // The same text after a Cancel is a new warning, unless it has the ended one's identifier.
  const endedAt = findCancellation(record, cancellations)?.sentAt;
  if (Date.parse(portalItem.publishedAt) > Date.parse(endedAt)) {
    return [record.item.id, record.item.incidentId].includes(portalItem.id);
  }
  const delayMs = Date.parse(portalItem.publishedAt) - record.lastListedAt;
  return (
    delayMs < MAX_PORTAL_DELAY_MS && isSameIncident(portalItem, record.item)
  );
}

/** As applySrFeed, for the portal's VMAs. The portal never edits or removes an item of SR's. */
export function applyPortalFeed(incidents, feed, { now, elapsedMs }) {
  const records = incidents.records.map((record) =>
    isFromPortal(record.item) ? markMissing(record, elapsedMs) : record,
  );
  for (const item of feed.items) {
    const ownIndex = records.findIndex(
      (record) => isFromPortal(record.item) && record.item.id === item.id,
    );
    const srIndex = records.findIndex((record) =>
      isRepeatedBy(record, item, incidents.cancellations),
    );
    if (ownIndex !== -1) records[ownIndex] = createRecord(item, now);
    else if (srIndex === -1) records.push(createRecord(item, now));
    else records[srIndex] = { ...records[srIndex], missingMs: null };
  }
  return { ...incidents, records };
}

function getPublishedItem({ item, alias }) {
  if (!alias) return item;
  const id = item.id === alias.srId ? alias.portalId : item.id;
  return { ...item, id, incidentId: alias.portalId };
}

/** Returns the active and recently ended VMAs, newest first. */
export function selectVmaItems({ records, cancellations }, now) {
  const items = records.flatMap((record) => {
    const item = getPublishedItem(record);
    const cancellation = findCancellation(record, cancellations);
    if (cancellation) return [endVmaItem(item, cancellation)];
    return isRemoved(record) ? [] : [item];
  });
  return deduplicateBy(items, "id")
    .filter((item) => !isExpired(item, now))
    .sort(compareByUpdatedAt);
}

/**
 * Returns `newer` plus the cancellations and the ended VMAs that only `older` knows of,
 * or null if there are none. Instances that poll separately can each miss a Cancel.
 */
export function mergeIncidents(newer, older, now) {
  const cancellations = mergeCancellations(newer, older);
  const knownCancellationIds = new Set(newer.cancellations.map(({ id }) => id));
  const knownIncidentIds = new Set(
    newer.records.map(({ item }) => item.incidentId),
  );
  const endedRecords = older.records.filter((record) => {
    if (knownIncidentIds.has(record.item.incidentId)) return false;
    const cancellation = findCancellation(record, cancellations);
    return (
      cancellation &&
      isRetained(record, now) &&
      !isExpired(endVmaItem(record.item, cancellation), now)
    );
  });
  const isComplete =
    endedRecords.length === 0 &&
    cancellations.every(({ id }) => knownCancellationIds.has(id));
  return isComplete
    ? null
    : { records: [...newer.records, ...endedRecords], cancellations };
}
