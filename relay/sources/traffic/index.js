import { compareByUpdatedAt } from "@vardkase/domain/feedItem.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { deduplicateBy } from "../shared/records.js";
import { parseEnvelope } from "./envelope.js";
import { parsePageInWorker } from "./parsePageInWorker.js";
import { createQuery, redactApiKey } from "./query.js";

const PARTIAL_CONTENT_STATUS = 206;
const TIMEOUT_MS = MINUTE_MS;
// Ten times the largest known national response
const MAX_BYTES = 150_000_000;
const MAX_PAGE_COUNT = 20;

/** The `traffic` dataset: one item for each of Trafikverket's current and planned situations. */
export function createTrafficSource({ config, boundaries }) {
  const {
    trafikverketApiKey: apiKey,
    trafikverketSchemaVersion: schemaVersion,
  } = config;

  function createRefusalError(errorMessage, { status, retryAfterMs }) {
    return new SourceError(
      `Trafikverket returned HTTP ${status}: ${redactApiKey(errorMessage, apiKey)}`,
      { status, retryAfterMs },
    );
  }

  async function requestPage(changeId, { httpClient, signal }) {
    try {
      return await httpClient.requestBytes(config.trafikverketUrl, {
        method: "POST",
        headers: { "content-type": "text/xml", accept: "application/json" },
        body: createQuery({ apiKey, schemaVersion, changeId }),
        timeoutMs: TIMEOUT_MS,
        maxBytes: MAX_BYTES,
        signal,
      });
    } catch (error) {
      const errorMessage = parseEnvelope(error.responseText)?.errorMessage;
      throw errorMessage ? createRefusalError(errorMessage, error) : error;
    }
  }

  /** Follows LASTCHANGEID through each 206 to the final 200. Throws rather than return a part. */
  async function readAllPages(context) {
    const pages = [];
    let changeId = "0";
    while (pages.length < MAX_PAGE_COUNT) {
      const { status, bytes } = await requestPage(changeId, context);
      const page = await parsePageInWorker(bytes, { ...context, boundaries });
      pages.push(page);

      // A 206 can carry an ERROR that only reports the size limit.
      if (status !== PARTIAL_CONTENT_STATUS) {
        if (page.errorMessage)
          throw createRefusalError(page.errorMessage, { status });
        return pages;
      }
      if (!page.lastChangeId || page.lastChangeId === changeId) {
        throw createRefusalError(
          "incomplete response without a new LASTCHANGEID",
          { status },
        );
      }
      changeId = page.lastChangeId;
    }
    throw new SourceError(
      `Trafikverket's response is incomplete after ${MAX_PAGE_COUNT} pages`,
    );
  }

  async function poll(context) {
    const pages = await readAllPages(context);
    // A situation that changes between two pages appears on both, and the later version applies.
    const items = deduplicateBy(
      pages.flatMap((page) => page.entries),
      "id",
    )
      .map((entry) => entry.item)
      .filter((item) => item !== null)
      .sort(compareByUpdatedAt);
    return {
      payload: { items },
      state: null,
      skippedCount: pages.reduce((sum, page) => sum + page.skippedCount, 0),
    };
  }

  return {
    name: "traffic",
    intervalMs: 5 * MINUTE_MS,
    isConfigured: apiKey !== null,
    poll,
  };
}
