import { DAY_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { deduplicateBy, parseRecords } from "../shared/records.js";
import { parseEvent } from "./parseEvent.js";

const RETENTION_MS = 7 * DAY_MS;

/** Polisen sometimes answers with another caller's filtered list, so only age removes an item. */
function mergeItems(storedItems, receivedItems, now) {
  return deduplicateBy([...storedItems, ...receivedItems], "id")
    .filter((item) => now - Date.parse(item.publishedAt) < RETENTION_MS)
    .sort(
      (first, second) =>
        Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
    );
}

/**
 * The `police` dataset: seven days of Polisen's events. The poller's shared schedule and backoff
 * keep all instances together within Polisen's limits of one call in 10 s and 60 in an hour.
 */
export function createPoliceSource({ config, boundaries }) {
  const url = config.policeUrl;

  async function readEvents({ previous, now, httpClient, logger, signal }) {
    const response = await httpClient.requestJson(url, {
      validators: previous.state?.validators,
      signal,
    });
    const { validators, isNotModified, json } = response;
    if (isNotModified) return { validators, items: [], skippedCount: 0 };

    const records = parseRecords(
      json,
      (event) => parseEvent(event, { boundaries, now }),
      { label: "police", logger },
    );
    if (records.items.length === 0) {
      throw new SourceError(
        "Polisen returned [], which is a known fault of its API",
      );
    }
    return { validators, ...records };
  }

  /** Polisen's rules forbid calling an address again after a 404, so it is recorded in the state. */
  function createNotFoundResult(previous, notFoundUrls) {
    return {
      payload: previous.payload,
      state: { validators: null, notFoundUrls },
      error: new SourceError(
        "POLICE_URL returned HTTP 404 and is not called again. Set it to the new address.",
        { status: 404 },
      ),
    };
  }

  async function poll(context) {
    const { previous, now } = context;
    const notFoundUrls = previous.state?.notFoundUrls ?? [];
    if (notFoundUrls.includes(url))
      return createNotFoundResult(previous, notFoundUrls);

    try {
      const { validators, items, skippedCount } = await readEvents(context);
      return {
        payload: {
          items: mergeItems(previous.payload?.items ?? [], items, now),
        },
        state: { validators, notFoundUrls },
        skippedCount,
      };
    } catch (error) {
      if (error.status !== 404) throw error;
      return createNotFoundResult(previous, [...notFoundUrls, url]);
    }
  }

  return { name: "police", intervalMs: 5 * MINUTE_MS, poll };
}
