import { compareByUpdatedAt } from "@vardkase/domain/feedItem.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { reuseUnchangedPayload } from "../shared/records.js";
import { parsePortalRecord } from "./parsePortalRecord.js";
import { readPortalList } from "./readPortalList.js";

const MAX_BYTES = 5_000_000;

function parseNewsRecord(record) {
  return parsePortalRecord(record, (identifier) => `news:${identifier}`);
}

/** The `news` dataset: the current articles of Krisinformation.se. */
export function createNewsSource({ config }) {
  async function poll({ previous, httpClient, logger, signal }) {
    const { items, skippedCount, cache } = await readPortalList(
      `${config.krisinformationUrl}/news`,
      {
        parseRecord: parseNewsRecord,
        cache: previous.state?.cache,
        httpClient,
        logger,
        requestOptions: { maxBytes: MAX_BYTES, signal },
      },
    );
    return {
      payload: reuseUnchangedPayload(previous.payload, {
        items: items.sort(compareByUpdatedAt),
      }),
      state: { cache },
      skippedCount,
    };
  }

  return { name: "news", intervalMs: MINUTE_MS, poll };
}
