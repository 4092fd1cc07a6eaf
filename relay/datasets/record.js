import { SECOND_MS } from "@vardkase/domain/time.js";

/**
 * A record is everything known about a dataset after one poll. It is never modified.
 * Times are epoch milliseconds, or 0 for "never".
 */
export const EMPTY_RECORD = {
  status: "pending",
  failureCount: 0,
  /** The start of the last poll. */
  polledAt: 0,
  /** The start of the last poll that fully succeeded. */
  fetchedAt: 0,
  /** The start of the last poll that changed the payload. */
  changedAt: 0,
  payload: null,
  state: null,
};

/**
 * Sort comparator: oldest data first. `polledAt` counts last, so that a recent failed poll on top
 * of old data never outranks newer data.
 */
export function compareRecords(first, second) {
  return (
    first.fetchedAt - second.fetchedAt ||
    first.changedAt - second.changedAt ||
    first.polledAt - second.polledAt
  );
}

/**
 * Returns the newer record, or `second` on a tie. Phones order data by `changedAt`, so it is raised
 * where the older record, which they may hold, would otherwise outrank it.
 */
export function mergeRecords(first, second) {
  const [older, newer] = [first, second].sort(compareRecords);
  const isSamePayload = older.payload?.hash === newer.payload?.hash;
  const minChangedAt = older.changedAt + (isSamePayload ? 0 : 1);
  return newer.changedAt >= minChangedAt
    ? newer
    : { ...newer, changedAt: minChangedAt };
}

/**
 * Returns `fetchedAt` as ISO 8601, or null. It is rounded down to the second like the Date header,
 * because phones subtract the two and treat a negative age as old.
 */
export function formatFetchedAt({ fetchedAt }) {
  if (fetchedAt === 0) return null;
  return new Date(fetchedAt - (fetchedAt % SECOND_MS)).toISOString();
}

export function formatChangedAt({ changedAt }) {
  return new Date(changedAt).toISOString();
}
