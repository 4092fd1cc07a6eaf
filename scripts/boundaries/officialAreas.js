import { readFile } from "node:fs/promises";

export const SCB_REGSO_URL =
  "https://geodata.scb.se/geoserver/stat/wfs?service=WFS&version=2.0.0&request=GetFeature&typeNames=stat:RegSO_2025&outputFormat=application/json&srsName=EPSG:4326";
// The response is about 51 MB and can take minutes.
const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;

/** Downloads GeoJSON from `url`. */
export async function downloadAreas(url, timeoutMs = DOWNLOAD_TIMEOUT_MS) {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return await response.json();
  } catch (error) {
    throw new Error(`Cannot download GeoJSON from ${url}: ${error.message}`, {
      cause: error,
    });
  }
}

/** Reads GeoJSON from `inputFile`. */
export async function readAreas(inputFile) {
  try {
    return JSON.parse(await readFile(inputFile, "utf8"));
  } catch (error) {
    throw new Error(`Cannot read GeoJSON from ${inputFile}: ${error.message}`, {
      cause: error,
    });
  }
}
