import { compareByUpdatedAt } from "@vardkase/domain/feedItem.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import {
  deduplicateBy,
  parseRecords,
  reuseUnchangedPayload,
} from "../shared/records.js";
import { requestCachedJson } from "../shared/requestCachedJson.js";
import { parsePortalRecord } from "./parsePortalRecord.js";

const MAX_BYTES = 5_000_000;

// The first query returns only national items, and the second may omit them.
const QUERIES = [{ language: "sv" }, { language: "sv", allCounties: true }];

function parseNewsRecord(record) {
  return parsePortalRecord(record, (identifier) => `news:${identifier}`);
}

/** The `news` dataset: the current articles of Krisinformation.se. */
export function createNewsSource({ config }) {
  const url = `${config.krisinformationUrl}/news`;

  async function poll({ previous, httpClient, logger, signal }) {
    const caches = await Promise.all(
      QUERIES.map((searchParams, index) =>
        requestCachedJson(httpClient, url, previous.state?.caches[index], {
          searchParams,
          maxBytes: MAX_BYTES,
          signal,
        }),
      ),
    );
    const [national, regional] = caches.map(({ json }) =>
      parseRecords(json, parseNewsRecord, { label: "news", logger }),
    );
    const items = deduplicateBy([...national.items, ...regional.items], "id");
    return {
      payload: reuseUnchangedPayload(previous.payload, {
        items: items.sort(compareByUpdatedAt),
      }),
      state: { caches },
      skippedCount: national.skippedCount + regional.skippedCount,
    };
  }

  return { name: "news", intervalMs: MINUTE_MS, poll };
}
