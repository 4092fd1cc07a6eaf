import { getStockholmOffsetMs, HOUR_MS } from "@vardkase/domain/time.js";

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** Formats `timestamp` as the authorities do: "2027-01-10T14:32:00+01:00". */
export function formatStockholmTimestamp(timestamp) {
  const offsetMs = getStockholmOffsetMs(timestamp);
  const localTime = new Date(timestamp + offsetMs).toISOString().slice(0, 19);
  return `${localTime}+0${offsetMs / HOUR_MS}:00`;
}

/** Returns a copy of `json` with `offsetMs` added to every ISO 8601 timestamp that has a time zone. */
export function shiftTimestamps(json, offsetMs) {
  return JSON.parse(JSON.stringify(json), (key, value) => {
    if (typeof value !== "string" || !TIMESTAMP_PATTERN.test(value)) {
      return value;
    }
    const timestamp = Date.parse(value) + offsetMs;
    return value.endsWith("Z")
      ? new Date(timestamp).toISOString()
      : formatStockholmTimestamp(timestamp);
  });
}

/** Returns the latest of the ISO 8601 `timestamps` in epoch milliseconds, or null if there is none. */
export function findLatestTimestamp(timestamps) {
  const values = timestamps.map(Date.parse).filter(Number.isFinite);
  return values.length > 0 ? Math.max(...values) : null;
}
