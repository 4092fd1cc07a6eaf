import { MINUTE_MS } from "@vardkase/domain/time.js";
import {
  reuseUnchangedPayload,
  selectUnexpiredItems,
} from "../shared/records.js";
import { INITIAL_FEED_STATE, pollPortalFeed, pollSrFeed } from "./feeds.js";
import {
  applyPortalFeed,
  applySrFeed,
  INITIAL_INCIDENTS,
  mergeIncidents,
  selectVmaItems,
} from "./incidents.js";

const FALLBACK_DELAY_MS = MINUTE_MS;

const INITIAL_STATE = {
  incidents: INITIAL_INCIDENTS,
  sr: INITIAL_FEED_STATE,
  portal: INITIAL_FEED_STATE,
  srFailingSince: null,
};

function mergeStates({ newerState, olderState, now }) {
  const incidents = mergeIncidents(
    newerState.incidents,
    olderState.incidents,
    now,
  );
  return (
    incidents && {
      payload: { items: selectVmaItems(incidents, now) },
      state: { ...newerState, incidents },
    }
  );
}

/** The `vma` dataset: Sveriges Radio's public warnings, with Krisinformation.se as the fallback. */
export function createVmaSource({ config }) {
  const portalUrl = `${config.krisinformationUrl}/vmas`;

  async function poll(context) {
    const { previous, now, logger } = context;
    const state = previous.state ?? INITIAL_STATE;
    let { incidents } = state;

    const sr = await pollSrFeed(config.srVmaUrl, state.sr, context);
    if (sr.feed) {
      incidents = applySrFeed(incidents, sr.feed, {
        now,
        elapsedMs: sr.elapsedMs,
      });
    }

    const srFailingSince = sr.error ? (state.srFailingSince ?? now) : null;
    let portal = { feed: null, state: INITIAL_FEED_STATE };
    if (sr.error && now - srFailingSince >= FALLBACK_DELAY_MS) {
      portal = await pollPortalFeed(portalUrl, state.portal, context);
    }
    if (portal.error) logger.warn({ err: portal.error }, "VMA fallback failed");
    if (portal.feed) {
      incidents = applyPortalFeed(incidents, portal.feed, {
        now,
        elapsedMs: portal.elapsedMs,
      });
    }

    const items = selectVmaItems(incidents, now);
    // Until SR has answered once, an empty list would claim that there are no warnings.
    const isKnown = !sr.error || previous.payload !== null || items.length > 0;
    return {
      payload: isKnown
        ? reuseUnchangedPayload(previous.payload, { items })
        : null,
      state: { incidents, sr: sr.state, portal: portal.state, srFailingSince },
      skippedCount:
        (sr.feed?.skippedCount ?? 0) + (portal.feed?.skippedCount ?? 0),
      error: sr.error,
    };
  }

  return {
    name: "vma",
    intervalMs: config.vmaPollIntervalMs,
    getRetryDelayMs: () => config.vmaPollIntervalMs,
    topic: { name: "vma", selectItems: selectUnexpiredItems },
    poll,
    mergeStates,
  };
}
