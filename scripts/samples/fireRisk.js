import assert from "node:assert/strict";
import { parseFireRisk } from "@vardkase/domain/fireRisk.js";
import { getStockholmDate } from "@vardkase/domain/time.js";
import { findNearestCenter } from "../../dev/stub/data/fireRiskForecast.js";
import { createSourcePoller } from "../../dev/testing/sourcePoller.js";
import { createHttpClient } from "../../relay/httpClient.js";
import { createFireRiskSource } from "../../relay/sources/fireRisk/index.js";

/** Daily point forecasts, read as the fallback for one municipality. The relay does not use the hourly ones. */
export const sampleCheck = {
  directory: "fire",
  filePattern: /^fwif1g-daily-.*\.json$/,
  async checkFile({ readJson, stub }) {
    const recording = readJson();
    const now = Date.parse(recording.approvedTime);
    const [lon, lat] = recording.geometry.coordinates[0];
    const { code } = findNearestCenter({ lat, lon });
    stub.updateState("smhi-fire", { recordedPointForecast: recording });

    const { source } = createSourcePoller(createFireRiskSource, { stub });
    const entry = await source.getEntry({
      key: code,
      payload: null,
      now,
      httpClient: createHttpClient({ userAgent: "check:samples" }),
    });
    const { days, forecastIssuedAt } = parseFireRisk(entry, code);
    assert.notEqual(forecastIssuedAt, null, "the forecast was refused");
    assert.equal(days[0].date, getStockholmDate(now));

    const readCount = days.filter((day) => day.index !== null).length;
    return { readCount, skippedCount: days.length - readCount };
  },
};
