import { MINUTE_MS, SECOND_MS } from "./time.js";

const INITIAL_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;
const JITTER_RATIO = 0.2;

/** Returns the delay after `failureCount` consecutive failures: by default 30 s, doubling up to 5 min. */
export function getBackoffDelayMs(
  failureCount,
  {
    initialDelayMs = INITIAL_DELAY_MS,
    factor = 2,
    maxDelayMs = MAX_DELAY_MS,
  } = {},
) {
  return Math.min(initialDelayMs * factor ** (failureCount - 1), maxDelayMs);
}

/** As getBackoffDelayMs, but random within the same bounds so that phones do not retry together. */
export function getJitteredBackoffDelayMs(failureCount) {
  const lowerBoundMs = Math.min(
    getBackoffDelayMs(failureCount),
    MAX_DELAY_MS / (1 + JITTER_RATIO),
  );
  return lowerBoundMs * (1 + JITTER_RATIO * Math.random());
}
