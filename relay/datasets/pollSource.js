import { getBackoffDelayMs } from "@vardkase/domain/backoff.js";
import { createStateDocument, updatePayloadDocument } from "./documents.js";

async function runPoll(source, previous, context) {
  try {
    const result = await source.poll({
      previous: {
        payload: previous.payload?.value ?? null,
        state: previous.state && JSON.parse(previous.state.json),
      },
      ...context,
    });
    const payload = updatePayloadDocument(
      previous.payload,
      result.payload ?? null,
    );
    // A payload that cannot be served fails here, before every instance has read it.
    if (payload !== previous.payload)
      source.topic?.selectItems(payload.value, context.now);
    return {
      payload,
      state: createStateDocument(JSON.stringify(result.state ?? null)),
      skippedCount: result.skippedCount ?? 0,
      error: result.error ?? null,
    };
  } catch (error) {
    const { payload, state } = previous;
    return { payload, state, skippedCount: 0, error };
  }
}

/** Polls `source` once and returns the record that follows `previous`. Never rejects. */
export async function pollSource(source, previous, context) {
  const { payload, state, skippedCount, error } = await runPoll(
    source,
    previous,
    context,
  );
  // The previous record may come from an instance whose clock is slightly ahead.
  const polledAt = Math.max(
    context.now,
    previous.polledAt + 1,
    previous.changedAt + 1,
  );
  const isChanged =
    payload !== null &&
    (payload !== previous.payload || previous.polledAt === 0);
  const record = {
    status: error ? "error" : "ok",
    failureCount: error ? previous.failureCount + 1 : 0,
    polledAt,
    fetchedAt: error ? previous.fetchedAt : polledAt,
    changedAt: isChanged ? polledAt : previous.changedAt,
    payload,
    state,
  };
  return { record, skippedCount, error };
}

/** Returns the time from the end of a poll, which took `durationMs`, to the start of the next. */
export function getNextPollDelayMs(source, { record, error }, durationMs) {
  if (!error) return Math.max(source.intervalMs - durationMs, 0);

  const retryDelayMs =
    source.getRetryDelayMs?.(record.failureCount, error) ??
    getBackoffDelayMs(record.failureCount);
  return Math.max(
    // Waiting for a timeout must not slow the polls of a critical source any further.
    retryDelayMs - (source.isCritical ? durationMs : 0),
    error.retryAfterMs ?? 0,
  );
}
