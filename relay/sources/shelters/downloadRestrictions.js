import { SECOND_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { compileSchema } from "../shared/records.js";

// Pages of 10,000 features, the service's limit, sometimes end in the middle of the body.
const PAGE_SIZE = 5000;
const MAX_PAGE_COUNT = 40;
const MAX_ATTEMPT_COUNT = 3;
const PAGE_TIMEOUT_MS = 60 * SECOND_MS;
const RESTRICTED_STATUS = 7;

const isPage = compileSchema({
  type: "object",
  required: ["numberMatched", "features"],
  properties: {
    numberMatched: { type: "integer" },
    features: {
      type: "array",
      // Fields that no feature has any more would otherwise read as "nothing is restricted".
      contains: {
        type: "object",
        required: ["properties"],
        properties: {
          properties: {
            type: "object",
            required: ["name", "status"],
            properties: {
              name: { type: "string" },
              status: { type: ["integer", "string"] },
            },
          },
        },
      },
    },
  },
});

async function requestPage(url, startIndex, { httpClient, signal }) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const { json } = await httpClient.requestJson(url, {
        searchParams: {
          f: "application/geo+json",
          limit: PAGE_SIZE,
          startIndex,
        },
        timeoutMs: PAGE_TIMEOUT_MS,
        signal,
      });
      return json;
    } catch (error) {
      const isRefusal = error.status >= 400;
      if (isRefusal || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Reads the INSPIRE collection at `url`. Resolves to its `rowCount` and `restrictedIds`, the
 * numbers of the temporarily restricted shelters. Rejects unless all of it was read.
 */
export async function downloadRestrictions(url, context) {
  const restrictedIds = [];
  let rowCount = 0;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await requestPage(url, rowCount, context);
    if (!isPage(page)) {
      throw new SourceError(
        `Shelter status page at startIndex ${rowCount} lacks numberMatched, or features with name and status`,
      );
    }
    for (const feature of page.features) {
      const { name, status } = feature?.properties ?? {};
      if (Number(status) === RESTRICTED_STATUS) restrictedIds.push(name);
    }
    rowCount += page.features.length;
    if (rowCount >= page.numberMatched) return { rowCount, restrictedIds };
  }
  throw new SourceError(`Shelter status has more than ${MAX_PAGE_COUNT} pages`);
}
