import { MINUTE_MS } from "@vardkase/domain/time.js";
import { endVmaItem, isCancelledBy } from "@vardkase/domain/vma.js";

const NO_ITEMS = [];

// As on the relay, a VMA that leaves the feed without a Cancel is removed after this time.
const MISSING_GRACE_MS = 2 * MINUTE_MS;

/** Returns the VMAs to show: the relay's, updated by a newer feed read from Sveriges Radio. */
export function getVmaItems(dataset, directFeed) {
  const relayItems = dataset.payload?.items ?? NO_ITEMS;
  if (directFeed === null) return relayItems;

  // A later entry replaces an earlier one of the same incident, but nothing replaces an ended one.
  const itemByIncidentId = new Map();
  for (const item of [
    ...directFeed.knownItems,
    ...relayItems,
    ...directFeed.items,
  ]) {
    if (!itemByIncidentId.get(item.incidentId)?.endedAt) {
      itemByIncidentId.set(item.incidentId, item);
    }
  }

  function applyCancellation(item) {
    const cancellation = directFeed.cancellations.find((candidate) =>
      isCancelledBy(item, candidate),
    );
    return cancellation && !item.endedAt
      ? endVmaItem(item, cancellation)
      : item;
  }

  function hasLeftFeed(item) {
    const lastListedAt = Math.max(
      directFeed.lastListedAt[item.incidentId] ?? 0,
      dataset.receivedAt,
    );
    return (
      !item.endedAt &&
      directFeed.skippedCount === 0 &&
      directFeed.readAt - lastListedAt > MISSING_GRACE_MS
    );
  }

  return [...itemByIncidentId.values()]
    .map(applyCancellation)
    .filter((item) => !hasLeftFeed(item));
}
