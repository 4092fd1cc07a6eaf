import { HOUR_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { requestCachedJson } from "../shared/requestCachedJson.js";

const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_BYTES = 2_000_000;
const MAX_RETRY_AFTER_MS = HOUR_MS;

export const INITIAL_ENDPOINT_STATE = {
  cache: null,
  retryAt: null,
  // The time of the previous poll if it succeeded.
  succeededAt: null,
};

/**
 * Requests and parses one of the two VMA feeds. Never rejects, but returns:
 * - `feed`: the result of `parse`, or null if nothing was readable
 * - `error`: set on any failure, including a feed with some malformed records
 * - `elapsedMs`: the time since the previous poll if both succeeded, 0 if only this one did, else null
 * - `state`: the `state` of the next call
 *
 * Retry-After is honoured here and kept from the poller, which would pause the other feed too.
 */
export async function readFeed({ url, parse, state }, context) {
  const { now, httpClient, signal } = context;
  if (state.retryAt > now) {
    const retryTime = new Date(state.retryAt).toISOString();
    const error = new SourceError(`${url} set Retry-After until ${retryTime}`);
    return { feed: null, error, elapsedMs: null, state };
  }
  try {
    const cache = await requestCachedJson(httpClient, url, state.cache, {
      timeoutMs: TIMEOUT_MS,
      maxBytes: MAX_BYTES,
      signal,
    });
    const feed = parse(cache.json);
    const nextState = { ...INITIAL_ENDPOINT_STATE, cache };
    if (feed.skippedCount > 0) {
      const message = `${url} has ${feed.skippedCount} malformed records`;
      const error = new SourceError(message);
      return { feed, error, elapsedMs: null, state: nextState };
    }
    return {
      feed,
      elapsedMs: now - (state.succeededAt ?? now),
      state: { ...nextState, succeededAt: now },
    };
  } catch ({ message, status, retryAfterMs }) {
    const retryAt = retryAfterMs
      ? now + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)
      : null;
    return {
      feed: null,
      error: new SourceError(message, { status }),
      elapsedMs: null,
      state: { cache: state.cache, retryAt, succeededAt: null },
    };
  }
}
