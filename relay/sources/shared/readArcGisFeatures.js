import { SourceError } from "../../SourceError.js";

/**
 * Resolves to every feature that `query` selects in the ArcGIS layer at `url`, and rejects if any
 * page fails. `label` names the layer in error messages. Other options go to each request.
 */
export async function readArcGisFeatures(
  url,
  { query, label, maxPageCount, httpClient, ...requestOptions },
) {
  const maxPageSize = query.resultRecordCount ?? Infinity;
  let features = [];
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
    const resultOffset = features.length;
    const { json } = await httpClient.requestJson(url, {
      ...requestOptions,
      // A layer without paging refuses resultOffset, so it is not added to the first request.
      searchParams: pageIndex === 0 ? query : { ...query, resultOffset },
    });
    const pageLabel = `${label} page at resultOffset ${resultOffset}`;
    // ArcGIS reports a failure as HTTP 200 with `error`.
    if (json?.error || !Array.isArray(json?.features)) {
      throw new SourceError(`${pageLabel} has an error or no features`);
    }
    if (json.features.length > maxPageSize) {
      throw new SourceError(
        `${pageLabel} exceeds resultRecordCount (${maxPageSize})`,
      );
    }
    features = features.concat(json.features);
    // A short page is not the end: the server may cut a page at any length.
    if (!json.exceededTransferLimit) return features;
  }
  throw new SourceError(`${label} has more than ${maxPageCount} pages`);
}
