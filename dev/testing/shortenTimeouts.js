// Preload this into a relay process (node --import), so that a test of a source's 60 s timeout
// does not take 60 s.
const MAX_DELAY_MS = 5000;

const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...parameters) =>
  setRealTimeout(callback, Math.min(delayMs ?? 0, MAX_DELAY_MS), ...parameters);
