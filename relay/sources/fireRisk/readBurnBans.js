import { SourceError } from "../../SourceError.js";
import { parseBurnBanFeatures } from "./parseBurnBans.js";

const MAX_PAGE_COUNT = 10;

const QUERY = {
  f: "json",
  where: "1=1",
  returnGeometry: false,
  outFields: "KKOD,STATUS,STARTDATUM,BESKRIVNIN,BESL_MYND,URL",
};

async function readFeatures({ url, httpClient, signal }) {
  let features = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { json } = await httpClient.requestJson(url, {
      // A layer without paging refuses resultOffset, so the first request omits it.
      searchParams:
        pageIndex === 0 ? QUERY : { ...QUERY, resultOffset: features.length },
      signal,
    });
    // ArcGIS reports a failure as HTTP 200 with `error`.
    if (json?.error || !Array.isArray(json?.features)) {
      throw new SourceError("Burning ban response has an error or no features");
    }
    features = features.concat(json.features);
    if (!json.exceededTransferLimit) return features;
  }
  throw new SourceError(
    `Burning ban response exceeds MAX_PAGE_COUNT (${MAX_PAGE_COUNT})`,
  );
}

/** Resolves to `{ banByCode, skippedCount }` for the whole country. */
export async function readBurnBans(context) {
  return parseBurnBanFeatures(await readFeatures(context), context.logger);
}
