import { MINUTE_MS, SECOND_MS } from "./time.js";

const INITIAL_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;
const JITTER_RATIO = 0.2;

/** Returns the delay after `failureCount` consecutive failures: 30 s, doubling up to 5 min. */
export function getBackoffDelayMs(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

/** As getBackoffDelayMs, but random within the same bounds so that phones do not retry together. */
export function getJitteredBackoffDelayMs(failureCount) {
  const lowerBoundMs = Math.min(
    getBackoffDelayMs(failureCount),
    MAX_DELAY_MS / (1 + JITTER_RATIO),
  );
  return lowerBoundMs * (1 + JITTER_RATIO * Math.random());
}
