import { isExpired } from "./feedItem.js";
import { HOUR_MS } from "./time.js";
import { isIgnoredVmaMessage, parseVmaMessage } from "./vmaMessage.js";

const ENDED_RETENTION_MS = 12 * HOUR_MS;

/** Returns whether `cancellation` ends `item`, by incident or by referenced message. */
export function isCancelledBy(item, cancellation) {
  return (
    cancellation.incidentId === item.incidentId ||
    cancellation.referencedIds.includes(item.id)
  );
}

/** Returns `item` as withdrawn by `cancellation`. It keeps its text and areas and expires after 12 h. */
export function endVmaItem(item, cancellation) {
  const expiresAt = Date.parse(cancellation.sentAt) + ENDED_RETENTION_MS;
  return {
    ...item,
    id: cancellation.id,
    level: "none",
    updatedAt: cancellation.sentAt,
    endedAt: cancellation.sentAt,
    validTo: new Date(expiresAt).toISOString(),
  };
}

/** Returns the newest item of each incident: an Update replaces the messages before it. */
function selectLatestItems(messages) {
  const replacedIds = new Set(
    messages.flatMap(({ id, referencedIds }) =>
      referencedIds.filter((referencedId) => referencedId !== id),
    ),
  );
  const itemByIncidentId = new Map();
  for (const { item } of messages) {
    const latestItem = itemByIncidentId.get(item.incidentId);
    const isNewer = !latestItem || item.updatedAt > latestItem.updatedAt;
    if (isNewer && !replacedIds.has(item.id)) {
      itemByIncidentId.set(item.incidentId, item);
    }
  }
  return [...itemByIncidentId.values()];
}

/**
 * Parses a response of Sveriges Radio's VMA API at `now` (epoch milliseconds).
 *
 * Returns `items` (the active VMAs), `cancellations` (`{ id, incidentId, sentAt, referencedIds }`),
 * `cancelledItems` (VMAs that the same response cancels, not yet passed through endVmaItem)
 * and `skippedCount` (malformed records, any of which could be a warning).
 * Throws if `json` has no `alerts` array or every record in it is malformed.
 */
export function parseVmaFeed(json, now) {
  if (!Array.isArray(json?.alerts)) {
    throw new Error("VMA response has no alerts array");
  }
  const records = json.alerts.filter((record) => !isIgnoredVmaMessage(record));
  const messages = records.map(parseVmaMessage).filter(Boolean);
  const skippedCount = records.length - messages.length;
  if (skippedCount > 0 && skippedCount === json.alerts.length) {
    throw new Error(`All ${skippedCount} VMA records are malformed`);
  }

  const cancellations = messages
    .filter((message) => message.item === null)
    .map(({ item, ...cancellation }) => cancellation);
  const unexpiredItems = selectLatestItems(
    messages.filter((message) => message.item !== null),
  ).filter((item) => !isExpired(item, now));
  const isCancelled = (item) =>
    cancellations.some((cancellation) => isCancelledBy(item, cancellation));
  return {
    items: unexpiredItems.filter((item) => !isCancelled(item)),
    cancellations,
    cancelledItems: unexpiredItems.filter(isCancelled),
    skippedCount,
  };
}
