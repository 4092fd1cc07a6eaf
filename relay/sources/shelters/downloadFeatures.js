import { SECOND_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 100;
const PAGE_TIMEOUT_MS = 60 * SECOND_MS;

const QUERY = {
  where: "1=1",
  outFields: "Skyddsrumsnr,Gatuadress,Kommunnamn,AntalPlatser",
  returnGeometry: true,
  outSR: 4326,
  orderByFields: "OBJECTID",
  resultRecordCount: PAGE_SIZE,
  f: "json",
};

/** Resolves to every feature of the ArcGIS layer at `url`. Rejects if any page fails. */
export async function downloadFeatures(url, { httpClient, signal }) {
  const features = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { json } = await httpClient.requestJson(url, {
      searchParams: { ...QUERY, resultOffset: features.length },
      timeoutMs: PAGE_TIMEOUT_MS,
      signal,
    });
    // ArcGIS reports an error with HTTP 200.
    if (!Array.isArray(json?.features) || json.features.length > PAGE_SIZE) {
      throw new SourceError(
        `Shelter page at resultOffset ${features.length} is not a list of at most ${PAGE_SIZE} features`,
      );
    }
    features.push(...json.features);
    // A short page is not the end: the server may cut a page at any length.
    if (json.exceededTransferLimit !== true) return features;
  }
  throw new SourceError(
    `Shelter register has more than ${MAX_PAGE_COUNT} pages`,
  );
}
