import { isActiveWarning } from "@vardkase/domain/feedItem.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { deduplicateBy, reuseUnchangedPayload } from "../shared/records.js";
import { cacheIntersections } from "./cacheIntersections.js";
import { parseWarnings } from "./parseWarnings.js";

/** Messages and warnings at sea are listed, but notify nobody. */
function selectItems(payload, now) {
  return payload.items.filter(
    (item) => isActiveWarning(item, now) && item.areas.length > 0,
  );
}

/** The `weather` dataset: SMHI's current and upcoming warnings and messages. */
export function createWeatherSource({ config, boundaries }) {
  const { boundarySource } = boundaries;
  let intersectionCache = new Map();

  function parseResponse(json, logger) {
    const cached = cacheIntersections(boundaries, intersectionCache);
    intersectionCache = cached.cache;
    return parseWarnings(json, { boundaries: cached.boundaries, logger });
  }

  async function poll({ previous, httpClient, logger, signal }) {
    // The stored `areas` are outdated once the relay runs on other boundaries.
    const isPayloadCurrent = previous.state?.boundarySource === boundarySource;
    const { isNotModified, validators, json } = await httpClient.requestJson(
      config.smhiWarningsUrl,
      {
        validators: isPayloadCurrent ? previous.state.validators : null,
        signal,
      },
    );
    if (isNotModified) return { ...previous, skippedCount: 0 };

    const { items, skippedCount } = parseResponse(json, logger);
    const isComplete = skippedCount === 0;
    // A malformed record could be any known warning, so none is removed.
    const retainedItems = isComplete ? [] : (previous.payload?.items ?? []);
    return {
      payload: reuseUnchangedPayload(previous.payload, {
        items: deduplicateBy([...retainedItems, ...items], "incidentId"),
      }),
      // Without validators, a 304 cannot turn an incomplete response into a success.
      state: { boundarySource, validators: isComplete ? validators : null },
      skippedCount,
      error: isComplete
        ? undefined
        : new SourceError(`${skippedCount} weather records are malformed`),
    };
  }

  return {
    name: "weather",
    intervalMs: MINUTE_MS,
    topic: { name: "weather", selectItems },
    poll,
  };
}
