import { SECOND_MS } from "@vardkase/domain/time.js";
import { readArcGisFeatures } from "../shared/readArcGisFeatures.js";

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 100;
const PAGE_TIMEOUT_MS = 60 * SECOND_MS;

const QUERY = {
  where: "1=1",
  outFields: "Skyddsrumsnr,Gatuadress,Kommunnamn,AntalPlatser",
  returnGeometry: true,
  outSR: 4326,
  orderByFields: "OBJECTID",
  resultOffset: 0,
  resultRecordCount: PAGE_SIZE,
  f: "json",
};

/** Resolves to every feature of the shelter register at `url`. Rejects if any page fails. */
export function downloadFeatures(url, { httpClient, signal }) {
  return readArcGisFeatures(url, {
    query: QUERY,
    label: "Shelter register",
    maxPageCount: MAX_PAGE_COUNT,
    httpClient,
    timeoutMs: PAGE_TIMEOUT_MS,
    signal,
  });
}
