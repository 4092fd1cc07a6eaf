import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createStateDocument, updatePayloadDocument } from "./documents.js";

const MAX_FUTURE_MS = 5 * MINUTE_MS;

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

/** Times from a clock that was ahead would outrank every later poll, so they become "never". */
export function clearFutureTimes(record, now) {
  const { polledAt, changedAt } = record;
  return Math.max(polledAt, changedAt) > now + MAX_FUTURE_MS
    ? { ...record, polledAt: 0, fetchedAt: 0, changedAt: 0 }
    : record;
}

/** Lets the source add to `newer` what only `older` knows, such as a VMA's Cancel. */
function mergeStates(source, newer, older, now) {
  if (!source.mergeStates || !newer.state || !older.state) return newer;
  if (newer.state.hash === older.state.hash) return newer;
  const result = source.mergeStates({
    newerState: JSON.parse(newer.state.json),
    olderState: JSON.parse(older.state.json),
    now,
  });
  if (!result) return newer;

  const payload = updatePayloadDocument(newer.payload, result.payload);
  return {
    ...newer,
    polledAt: newer.polledAt + 1,
    changedAt: newer.changedAt + (payload === newer.payload ? 0 : 1),
    payload,
    state: createStateDocument(JSON.stringify(result.state)),
  };
}

/**
 * Returns the newer record, or `second` on a tie. Phones order data by `changedAt`, so it is raised
 * where the older record, which they may hold, would otherwise outrank it.
 */
export function mergeRecords(source, first, second, now) {
  const [older, newer] = [first, second].sort(compareRecords);
  const merged = mergeStates(source, newer, older, now);
  const isSamePayload = older.payload?.hash === merged.payload?.hash;
  const minChangedAt = older.changedAt + (isSamePayload ? 0 : 1);
  return merged.changedAt >= minChangedAt
    ? merged
    : { ...merged, changedAt: minChangedAt };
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
