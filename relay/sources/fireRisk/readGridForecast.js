import {
  getForecastDates,
  selectForecastDays,
} from "@vardkase/domain/fireRisk.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { SourceError } from "../../SourceError.js";
import { runWorker } from "../shared/runWorker.js";
import { parseApprovedTime, parseValidDate } from "./forecastRun.js";

const WORKER_URL = new URL("gridWorker.js", import.meta.url);
const GRID_TIMEOUT_MS = 90 * SECOND_MS;
const GRID_MAX_BYTES = 80_000_000;

/** Returns the run's valid times from today on, one for each date. SMHI's first is yesterday's. */
async function readValidTimes({ baseUrl, httpClient, now, signal }) {
  const { json } = await httpClient.requestJson(
    `${baseUrl}/geotype/multipoint/validtime.json`,
    { signal },
  );
  const listedTimes = Array.isArray(json?.validTime) ? json.validTime : [];
  const validTimes = getForecastDates(now)
    .map((date) => listedTimes.find((time) => parseValidDate(time) === date))
    .filter(Boolean);
  if (validTimes.length === 0) {
    throw new SourceError("Fire risk run has no validTime from today on");
  }
  return validTimes;
}

/** Resolves to the result of sampleGrid. The coordinates, most of the 30 MB, are needed only without `mapping`. */
async function readGrid(context, validTime, mapping) {
  const { baseUrl, boundaries, httpClient, signal } = context;
  const compactTime = new Date(validTime)
    .toISOString()
    .replace(/[-:]|\.\d+/g, "");
  const { bytes } = await httpClient.requestBytes(
    `${baseUrl}/geotype/multipoint/validtime/${compactTime}/parameter/fwiindex/leveltype/hl/level/0/data.json`,
    {
      searchParams: mapping ? { "with-geo": false } : undefined,
      timeoutMs: GRID_TIMEOUT_MS,
      maxBytes: GRID_MAX_BYTES,
      signal,
    },
  );
  const centers = MUNICIPALITIES.map(({ code }) => boundaries.getCenter(code));
  return runWorker(
    WORKER_URL,
    { bytes, validTime, centers, mapping },
    { signal },
  );
}

/** Reads the run's first grid through `mapping`, and maps anew if that no longer finds every index. */
async function readFirstGrid(context, validTime, mapping) {
  const grid = mapping && (await readGrid(context, validTime, mapping));
  const isComplete = grid && !(grid.isInSeason && grid.indexes.includes(null));
  return isComplete ? grid : readGrid(context, validTime, null);
}

async function readGrids(context, [firstTime, ...laterTimes], mapping) {
  const firstGrid = await readFirstGrid(context, firstTime, mapping);
  const grids = [firstGrid];
  if (!firstGrid.isInSeason) return grids;
  for (const validTime of laterTimes) {
    const grid = await readGrid(context, validTime, firstGrid.mapping);
    if (grid === null) {
      throw new SourceError("Fire risk grids of one run differ in size");
    }
    grids.push(grid);
  }
  return grids;
}

/**
 * Resolves to the forecast of every municipality as `{ issuedAt, daysByCode, mapping }`,
 * or to `previousForecast` itself if that is from the current run.
 */
export async function readGridForecast(context, previousForecast) {
  const { baseUrl, httpClient, now, signal } = context;
  const { json } = await httpClient.requestJson(
    `${baseUrl}/approvedtime.json`,
    { signal },
  );
  const issuedAt = parseApprovedTime(json, now);
  if (issuedAt === previousForecast?.issuedAt) return previousForecast;

  const validTimes = await readValidTimes(context);
  const grids = await readGrids(context, validTimes, previousForecast?.mapping);
  const dates = validTimes.map(parseValidDate);
  const entries = MUNICIPALITIES.map(({ code }, centerIndex) => {
    const days = grids.map(({ indexes }, dayOffset) => ({
      date: dates[dayOffset],
      index: indexes[centerIndex],
    }));
    return [code, selectForecastDays(days, now)];
  });
  return {
    issuedAt,
    daysByCode: Object.fromEntries(entries),
    mapping: grids[0].mapping,
  };
}
