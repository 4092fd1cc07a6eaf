import { readArcGisFeatures } from "../shared/readArcGisFeatures.js";
import { parseBurnBanFeatures } from "./parseBurnBans.js";

const MAX_PAGE_COUNT = 10;

const QUERY = {
  f: "json",
  where: "1=1",
  returnGeometry: false,
  outFields: "KKOD,STATUS,STARTDATUM,BESKRIVNIN,BESL_MYND,URL",
};

/** Resolves to `{ banByCode, skippedCount }` for the whole country. */
export async function readBurnBans({ url, httpClient, logger, signal }) {
  const features = await readArcGisFeatures(url, {
    query: QUERY,
    label: "Burning ban layer",
    maxPageCount: MAX_PAGE_COUNT,
    httpClient,
    signal,
  });
  return parseBurnBanFeatures(features, logger);
}
