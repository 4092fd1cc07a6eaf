import { deduplicateBy, parseRecords } from "../shared/records.js";
import { requestCachedJson } from "../shared/requestCachedJson.js";

// The first query returns only national records, and the second may omit them.
const QUERIES = [{ language: "sv" }, { language: "sv", allCounties: true }];

/**
 * Requests one of Krisinformation.se's lists for the whole country and maps it with `parseRecord`.
 * Returns `{ items, skippedCount, cache }`, where `cache` is the `cache` option of the next call.
 */
export async function readPortalList(
  url,
  { parseRecord, cache, httpClient, logger, requestOptions },
) {
  const responses = await Promise.all(
    QUERIES.map((searchParams, index) =>
      requestCachedJson(httpClient, url, cache?.[index], {
        ...requestOptions,
        searchParams,
      }),
    ),
  );
  const [national, regional] = responses.map(({ json }) =>
    parseRecords(json, parseRecord, { label: "Krisinformation.se", logger }),
  );
  return {
    items: deduplicateBy([...national.items, ...regional.items], "id"),
    skippedCount: national.skippedCount + regional.skippedCount,
    cache: responses,
  };
}
