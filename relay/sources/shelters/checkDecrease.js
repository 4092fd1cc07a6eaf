import { DAY_MS } from "@vardkase/domain/time.js";

const MAX_DECREASE_RATIO = 0.01;
// The register changes by a few rows a day, so two true downloads seldom have equal counts.
const MAX_AGREEMENT_RATIO = 0.001;
// The layer appears to be emptied and refilled around midnight UTC.
const REFILL_HOURS_UTC = [23, 0];

/**
 * Decides whether a download of `rowCount` rows may follow one of `expectedRowCount`.
 * `pendingDecrease` is `{ rowCount, firstSeenAt }` of an earlier refused download, or null.
 * Returns `{ isAccepted, pendingDecrease }`, the latter for the next call.
 */
export function checkDecrease({
  rowCount,
  expectedRowCount,
  pendingDecrease,
  now,
}) {
  if (rowCount >= expectedRowCount)
    return { isAccepted: true, pendingDecrease: null };
  // During the refill even a small decrease is suspect, and two nights could agree by chance.
  if (REFILL_HOURS_UTC.includes(new Date(now).getUTCHours())) {
    return { isAccepted: false, pendingDecrease };
  }
  if (expectedRowCount - rowCount <= expectedRowCount * MAX_DECREASE_RATIO) {
    return { isAccepted: true, pendingDecrease: null };
  }

  const isAgreeing =
    pendingDecrease !== null &&
    Math.abs(rowCount - pendingDecrease.rowCount) <=
      rowCount * MAX_AGREEMENT_RATIO;
  if (!isAgreeing)
    return {
      isAccepted: false,
      pendingDecrease: { rowCount, firstSeenAt: now },
    };
  return now - pendingDecrease.firstSeenAt >= DAY_MS
    ? { isAccepted: true, pendingDecrease: null }
    : { isAccepted: false, pendingDecrease };
}
