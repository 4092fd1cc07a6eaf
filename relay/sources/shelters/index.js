import { getBackoffDelayMs } from "@vardkase/domain/backoff.js";
import { getShelterId } from "@vardkase/domain/shelters/register.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { reuseUnchangedPayload } from "../shared/records.js";
import { runWorker } from "../shared/runWorker.js";
import { checkDecrease } from "./checkDecrease.js";
import { downloadFeatures } from "./downloadFeatures.js";
import { downloadRestrictions } from "./downloadRestrictions.js";
import { parseShelters } from "./parseShelters.js";

const WORKER_URL = new URL("./encodeWorker.js", import.meta.url);
// Each attempt is some 45 requests: 1, 4, 16, 64 and 256 minutes, then every 6 hours.
const BACKOFF = {
  initialDelayMs: MINUTE_MS,
  factor: 4,
  maxDelayMs: 6 * HOUR_MS,
};
// The status service usually has some tens of rows more than the register.
const STATUS_ROW_COUNT_RATIO = 0.997;

/** Returns the restricted shelter numbers in `payload`, or null if they are unknown. */
function getRestrictedIds(payload) {
  return (
    payload?.restrictedRowIndices?.map((rowIndex) =>
      getShelterId(payload, rowIndex),
    ) ?? null
  );
}

/** MCF's shelter register, published only when it is complete. */
export function createSheltersSource({ config, boundaries }) {
  function assertMinRowCount(rowCount, label) {
    if (rowCount < config.shelterMinRowCount) {
      throw new SourceError(
        `${label} has ${rowCount} rows, fewer than SHELTER_MIN_ROW_COUNT (${config.shelterMinRowCount})`,
      );
    }
  }

  /** Resolves to `{ rowCount, restrictedIds }`, or to `{ error }`: the register matters more. */
  async function readRestrictions(context) {
    try {
      const restrictions = await downloadRestrictions(
        config.mcfShelterStatusUrl,
        context,
      );
      assertMinRowCount(restrictions.rowCount, "Shelter status");
      return restrictions;
    } catch (error) {
      return { error };
    }
  }

  async function poll({ previous, now, logger, ...context }) {
    const features = await downloadFeatures(config.mcfSheltersUrl, context);
    const { shelters, skippedCount } = parseShelters(features, {
      boundaries,
      logger,
    });
    const rowCount = shelters.length;
    assertMinRowCount(rowCount, "Shelter register");

    const restrictions = await readRestrictions(context);
    context.signal?.throwIfAborted();
    // The first download has no predecessor, so the other service tells its approximate size.
    const expectedRowCount = previous.payload
      ? previous.payload.rowCount
      : Math.floor((restrictions.rowCount ?? 0) * STATUS_ROW_COUNT_RATIO);
    const { isAccepted, pendingDecrease } = checkDecrease({
      rowCount,
      expectedRowCount,
      pendingDecrease: previous.state?.pendingDecrease ?? null,
      now,
    });
    const result = { state: { pendingDecrease }, skippedCount };
    if (!isAccepted) {
      const error = new SourceError(
        `Shelter register has ${rowCount} rows where ${expectedRowCount} are expected, and may be partial`,
      );
      return { ...result, payload: previous.payload, error };
    }

    const restrictedIds =
      restrictions.restrictedIds ?? getRestrictedIds(previous.payload);
    const payload = await runWorker(
      WORKER_URL,
      { shelters, restrictedIds },
      context,
    );
    return {
      ...result,
      payload: reuseUnchangedPayload(previous.payload, payload),
      error: restrictions.error,
    };
  }

  return {
    name: "shelters",
    intervalMs: 7 * DAY_MS,
    getRetryDelayMs: (failureCount) => getBackoffDelayMs(failureCount, BACKOFF),
    countItems: (payload) => payload.rowCount,
    poll,
  };
}
