import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createWakeableTimer } from "../wakeableTimer.js";
import { getNextPollDelayMs, pollSource } from "./pollSource.js";

const MAX_CLAIM_DURATION_MS = 5 * MINUTE_MS;
const MAX_SLEEP_MS = MINUTE_MS;
const CLAIM_RETRY_DELAY_MS = SECOND_MS;

/**
 * Polls the dataset's source whenever this instance wins the claim, until `signal` aborts.
 * Without the database, only a critical source is polled, and then by every instance.
 */
export async function runPoller({
  dataset,
  store,
  httpClient,
  logger,
  metrics,
  signal,
}) {
  const { name, source } = dataset;
  const timer = createWakeableTimer(signal);
  // The claim is written before the request, so an instance that crashes still uses up its interval.
  const claimDurationMs = Math.min(source.intervalMs, MAX_CLAIM_DURATION_MS);

  // Both are on the monotonic clock. localDueAt holds a delay that the database did not receive.
  let sharedDueAt = 0;
  let localDueAt = 0;

  function logClaimError(error) {
    logger.warn({ reason: error.message }, "Claim query failed");
  }

  /** Polls, publishes the result and returns the time at which the next poll is due. */
  async function pollAndPublish() {
    const startedAt = performance.now();
    metrics.activePolls.inc({ dataset: name });
    const result = await pollSource(source, dataset.record, {
      now: dataset.getNow(),
      httpClient,
      logger,
      signal,
    });
    metrics.activePolls.dec({ dataset: name });
    const endedAt = performance.now();
    // A poll that shutdown interrupted says nothing about the source.
    if (signal.aborted && result.error) return startedAt + claimDurationMs;

    dataset.publishRecord(result.record);
    metrics.polls.inc({ dataset: name, status: result.record.status });
    metrics.skippedRecords.inc({ dataset: name }, result.skippedCount);
    if (result.error) {
      const { failureCount } = result.record;
      logger.warn({ err: result.error, failureCount }, "Poll failed");
    }
    return endedAt + getNextPollDelayMs(source, result, endedAt - startedAt);
  }

  async function pollWithClaim(claimId) {
    // The previous poll may have run elsewhere, and its state must not be missed.
    await dataset.synchronize();
    if (!dataset.isDatabaseAvailable && !source.isCritical) return;

    const extensionTimer = setInterval(
      () =>
        store
          .extendClaim(name, claimId, claimDurationMs / 2)
          .catch(logClaimError),
      claimDurationMs / 4,
    );
    const dueAt = await pollAndPublish();
    await dataset.synchronize();
    clearInterval(extensionTimer);
    try {
      await store.releaseClaim(name, claimId, dueAt - performance.now());
      sharedDueAt = dueAt;
    } catch (error) {
      logClaimError(error);
      localDueAt = dueAt;
    }
  }

  async function tryClaim(claimId) {
    if (!dataset.isDatabaseAvailable) return "unavailable";
    try {
      const isClaimed = await store.claimPoll(name, claimId, claimDurationMs);
      return isClaimed ? "claimed" : "taken";
    } catch (error) {
      logClaimError(error);
      return "unavailable";
    }
  }

  async function pollIfPermitted() {
    const claimId = randomUUID();
    const outcome = await tryClaim(claimId);
    if (outcome === "claimed") {
      await pollWithClaim(claimId);
    } else if (outcome === "unavailable" && source.isCritical) {
      localDueAt = await pollAndPublish();
      dataset.requestSynchronization();
    } else {
      sharedDueAt = performance.now() + CLAIM_RETRY_DELAY_MS;
      if (outcome === "taken") dataset.requestSynchronization();
    }
  }

  dataset.on("schedule", (dueInMs) => {
    sharedDueAt = performance.now() + dueInMs;
    timer.wake();
  });

  while (!signal.aborted) {
    const dueInMs = Math.max(sharedDueAt, localDueAt) - performance.now();
    if (dueInMs > 0) {
      await timer.sleep(Math.min(Math.ceil(dueInMs), MAX_SLEEP_MS));
    } else {
      await pollIfPermitted();
    }
  }
}
