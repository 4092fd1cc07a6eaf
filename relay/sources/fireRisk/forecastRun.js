import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import { getStockholmDate, HOUR_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";

// SMHI approves four runs a day.
export const RUN_INTERVAL_MS = 6 * HOUR_MS;

const MAX_RUN_AGE_MS = 36 * HOUR_MS;

/** Returns whether the run approved at `issuedAt` (ISO 8601 or null) is recent. */
export function isRunCurrent(issuedAt, now) {
  return now - Date.parse(issuedAt) <= MAX_RUN_AGE_MS;
}

/** Returns `json.approvedTime` in UTC. Throws if it is missing or the run is not recent. */
export function parseApprovedTime(json, now) {
  const issuedAt = parseIsoTimestamp(json?.approvedTime);
  if (issuedAt === null) {
    throw new SourceError("Fire risk response has no approvedTime");
  }
  if (!isRunCurrent(issuedAt, now)) {
    throw new SourceError(`Fire risk approvedTime ${issuedAt} is outdated`);
  }
  return issuedAt;
}

/** Returns the date in Europe/Stockholm of SMHI's `validTime`, or throws if it is not a time. */
export function parseValidDate(validTime) {
  const timestamp = parseIsoTimestamp(validTime);
  if (timestamp === null) {
    throw new SourceError("Fire risk validTime is not a timestamp");
  }
  return getStockholmDate(Date.parse(timestamp));
}
