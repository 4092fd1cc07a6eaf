import { isDeepStrictEqual } from "node:util";

import { getBackoffDelayMs } from "@vardkase/domain/backoff.js";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { selectUnexpiredItems } from "../shared/records.js";
import { createEntryReader } from "./createEntryReader.js";
import { createPayload } from "./createPayload.js";
import { readBurnBans } from "./readBurnBans.js";
import { readGridForecast } from "./readGridForecast.js";
import { trackBurnBans } from "./trackBurnBans.js";

const INTERVAL_MS = HOUR_MS;
const STATE_VERSION = 1;

/** `stampedAt` is the `fetchedAt` of every FireRisk in the payload. */
const EMPTY_STATE = {
  version: STATE_VERSION,
  forecast: null,
  bans: null,
  stampedAt: 0,
};

/** Backs off further than other sources, because a retry can download the grids again. */
function getRetryDelayMs(failureCount) {
  return getBackoffDelayMs(failureCount, { maxDelayMs: INTERVAL_MS });
}

function combineErrors(errors) {
  if (errors.length <= 1) return errors[0];
  return new SourceError(errors.map(({ message }) => message).join("; "), {
    retryAfterMs: Math.max(...errors.map((error) => error.retryAfterMs ?? 0)),
  });
}

/**
 * Returns `{ payload, state }`. An unchanged payload keeps its `stampedAt`, and so its ETag, since
 * X-Fetched-At tells its age. A failed poll does not advance that header, so then the bans' own time does.
 */
function updatePayload(previousPayload, state, { hasFailed, ...context }) {
  if (state.forecast === null && state.bans === null) {
    return { payload: previousPayload, state };
  }
  const stampedAt =
    state.bans?.fetchedAt ?? Date.parse(state.forecast.issuedAt);
  const isStampOutdated =
    hasFailed && stampedAt - state.stampedAt >= INTERVAL_MS;
  if (
    !isStampOutdated &&
    isDeepStrictEqual(previousPayload, createPayload(state, context))
  ) {
    return { payload: previousPayload, state };
  }
  const stampedState = { ...state, stampedAt };
  return { payload: createPayload(stampedState, context), state: stampedState };
}

/** The `fire-risk` dataset: SMHI's forecast and the burning bans, which fail independently. */
export function createFireRiskSource({ config, boundaries }) {
  async function poll({ previous, ...pollContext }) {
    const { now } = pollContext;
    const previousState =
      previous.state?.version === STATE_VERSION ? previous.state : EMPTY_STATE;
    const [forecast, bans] = await Promise.allSettled([
      readGridForecast(
        { ...pollContext, baseUrl: config.smhiFireRiskUrl, boundaries },
        previousState.forecast,
      ),
      readBurnBans({ ...pollContext, url: config.mcfBurnBanUrl }),
    ]);
    const error = combineErrors([forecast.reason, bans.reason].filter(Boolean));
    const state = {
      ...previousState,
      forecast: forecast.value ?? previousState.forecast,
      bans: bans.value
        ? trackBurnBans(previousState.bans, bans.value.banByCode, now)
        : previousState.bans,
    };
    return {
      ...updatePayload(previous.payload, state, {
        hasFailed: error !== undefined,
        boundaries,
        now,
      }),
      skippedCount: bans.value?.skippedCount ?? 0,
      error,
    };
  }

  return {
    name: "fire-risk",
    intervalMs: INTERVAL_MS,
    getRetryDelayMs,
    topic: { name: "burnBan", selectItems: selectUnexpiredItems },
    countItems: (payload) => Object.keys(payload.municipalities).length,
    getEntry: createEntryReader({ config, boundaries }),
    poll,
  };
}
