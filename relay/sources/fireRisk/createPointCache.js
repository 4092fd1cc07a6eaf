import { setTimeout as delay } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";

const REQUEST_INTERVAL_MS = SECOND_MS;
const MAX_QUEUE_DELAY_MS = 3 * SECOND_MS;
const FAILURE_CACHE_MS = MINUTE_MS;

/**
 * Returns `readCached(key, context)` for one authority's point requests. It calls `read(key, context)`
 * at most once a second, shares the result until `getExpiry(result, now)`, and rejects at once when
 * the queue is full or the authority has sent Retry-After.
 */
export function createPointCache({ read, getExpiry }) {
  const entryByKey = new Map();
  let nextRequestAt = 0;

  async function loadEntry(entry, { key, context, delayMs }) {
    const { now } = context;
    await delay(delayMs);
    try {
      const result = await read(key, context);
      entry.expiresAt = getExpiry(result, now);
      return result;
    } catch (error) {
      nextRequestAt = Math.max(nextRequestAt, now + (error.retryAfterMs ?? 0));
      entry.expiresAt = now + FAILURE_CACHE_MS;
      throw error;
    }
  }

  return async function readCached(key, context) {
    const { now } = context;
    const cachedEntry = entryByKey.get(key);
    if (cachedEntry && now < cachedEntry.expiresAt) return cachedEntry.promise;

    const delayMs = Math.max(nextRequestAt - now, 0);
    if (delayMs > MAX_QUEUE_DELAY_MS) {
      throw new SourceError(
        `Point request would wait ${delayMs} ms, over MAX_QUEUE_DELAY_MS (${MAX_QUEUE_DELAY_MS})`,
      );
    }
    nextRequestAt = now + delayMs + REQUEST_INTERVAL_MS;
    const entry = { expiresAt: Infinity };
    entry.promise = loadEntry(entry, { key, context, delayMs });
    entryByKey.set(key, entry);
    return entry.promise;
  };
}
