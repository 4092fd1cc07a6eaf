import { selectForecastDays } from "@vardkase/domain/fireRisk.js";
import { SourceError } from "../../SourceError.js";
import { parseApprovedTime, parseValidDate } from "./forecastRun.js";
import { getIndexValues, parseFireRiskIndex } from "./timeSeries.js";

/** Returns `{ days, forecastIssuedAt }` for SMHI's daily forecast of one point. */
export function parsePointForecast(json, now) {
  const forecastIssuedAt = parseApprovedTime(json, now);
  if (!Array.isArray(json.timeSeries) || json.timeSeries.length === 0) {
    throw new SourceError("Fire risk point forecast has no timeSeries");
  }
  const days = json.timeSeries.map((row) => ({
    date: parseValidDate(row?.validTime),
    index: parseFireRiskIndex(getIndexValues(row)[0]),
  }));
  return { days: selectForecastDays(days, now), forecastIssuedAt };
}
