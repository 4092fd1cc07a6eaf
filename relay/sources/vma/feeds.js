import { SECOND_MS } from "@vardkase/domain/time.js";
import { parseVmaFeed } from "@vardkase/domain/vma.js";
import { SourceError } from "../../SourceError.js";
import { readPortalList } from "../news/readPortalList.js";
import { requestCachedJson } from "../shared/requestCachedJson.js";
import { parsePortalVma } from "./portalVmas.js";

const REQUEST_LIMITS = { timeoutMs: 8 * SECOND_MS, maxBytes: 2_000_000 };

export const INITIAL_FEED_STATE = {
  cache: null,
  retryAt: null,
  // The time of the previous poll, if it succeeded.
  succeededAt: null,
};

/**
 * Polls one feed with `readFeed`. Never rejects, but returns:
 * - `feed`: the parsed feed, or null if nothing was readable
 * - `error`: set on any failure, including a feed with some malformed records
 * - `elapsedMs`: the time since the previous poll if both succeeded, 0 if only this one did, else null
 * - `state`: the `state` of the next call
 *
 * Retry-After is honoured here and kept from the poller, which would pause the other feed too.
 */
async function pollFeed({ url, state, now }, readFeed) {
  if (state.retryAt !== null && state.retryAt > now) {
    const retryTime = new Date(state.retryAt).toISOString();
    const error = new SourceError(`${url} set Retry-After until ${retryTime}`);
    return { feed: null, error, elapsedMs: null, state };
  }
  try {
    const { cache, ...feed } = await readFeed();
    const nextState = { ...INITIAL_FEED_STATE, cache };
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
    const retryAt = retryAfterMs ? now + retryAfterMs : null;
    return {
      feed: null,
      error: new SourceError(message, { status }),
      elapsedMs: null,
      state: { cache: state.cache, retryAt, succeededAt: null },
    };
  }
}

/** Polls Sveriges Radio. See pollFeed for the result. */
export function pollSrFeed(url, state, { now, httpClient, signal }) {
  return pollFeed({ url, state, now }, async () => {
    const cache = await requestCachedJson(httpClient, url, state.cache, {
      ...REQUEST_LIMITS,
      signal,
    });
    return { ...parseVmaFeed(cache.json, now), cache };
  });
}

/** Polls the VMAs of Krisinformation.se. See pollFeed for the result. */
export function pollPortalFeed(
  url,
  state,
  { now, httpClient, logger, signal },
) {
  return pollFeed({ url, state, now }, () =>
    readPortalList(url, {
      parseRecord: parsePortalVma,
      cache: state.cache,
      httpClient,
      logger,
      requestOptions: { ...REQUEST_LIMITS, signal },
    }),
  );
}
