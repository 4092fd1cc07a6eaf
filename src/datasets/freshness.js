import { DAY_MS, MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";

const MAX_AGE_MS = { vma: 3 * MINUTE_MS, weather: 15 * MINUTE_MS };

// The Date header is truncated to whole seconds, and relay instances differ slightly.
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Returns the time since the relay last read the authority, or Infinity if that cannot be known. */
export function getDatasetAgeMs({ fetchedAt, sentAt, receivedAt }, deviceNow) {
  if (fetchedAt === null) return Infinity;
  const ageAtReplyMs = sentAt - fetchedAt;
  const sinceReceiptMs = deviceNow - receivedAt;
  if (ageAtReplyMs < -CLOCK_TOLERANCE_MS || sinceReceiptMs < 0) return Infinity;
  return Math.max(ageAtReplyMs, 0) + sinceReceiptMs;
}

/**
 * Returns whether the dataset `name` ("vma" or "weather") is recent enough to say "no warnings".
 * Data from the cache alone never is: a newer warning may have failed to be written.
 */
export function isDatasetFresh(name, dataset, deviceNow) {
  return (
    dataset.isConfirmed &&
    getDatasetAgeMs(dataset, deviceNow) < MAX_AGE_MS[name]
  );
}

/** Returns whether the dataset was fetched over 24 h ago. The item's own age does not matter. */
export function isDatasetStale(dataset, deviceNow) {
  return (
    dataset.fetchedAt !== null && getDatasetAgeMs(dataset, deviceNow) > DAY_MS
  );
}

/** Returns whether `metadata` describes older data than `dataset` holds. */
export function isOlderThanDataset(metadata, dataset) {
  if (dataset.changedAt === null) return false;
  // A stored time far in the relay's future came from a wrong clock and must not block new data.
  if (dataset.changedAt > metadata.sentAt + 15 * MINUTE_MS) return false;
  // A later poll of the authority is newer even if a restored database stepped changedAt back.
  if (metadata.fetchedAt > Math.max(dataset.fetchedAt, dataset.changedAt))
    return false;
  return metadata.changedAt === dataset.changedAt
    ? metadata.fetchedAt < dataset.fetchedAt
    : metadata.changedAt < dataset.changedAt;
}
