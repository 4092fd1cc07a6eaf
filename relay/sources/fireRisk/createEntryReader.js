import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { HOUR_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createEmptyFireRisk } from "./createPayload.js";
import { createPointCache } from "./createPointCache.js";
import { isRunCurrent, RUN_INTERVAL_MS } from "./forecastRun.js";
import { parsePointBurnBan } from "./parseBurnBans.js";
import { parsePointForecast } from "./parsePointForecast.js";

// A phone is waiting for the reply.
const REQUEST_OPTIONS = { timeoutMs: 6 * SECOND_MS, maxBytes: 1_000_000 };

// SMHI answers 404 to more than six decimals.
const COORDINATE_DECIMALS = 4;

/**
 * Returns the source's `getEntry`: the FireRisk of one municipality, with point requests
 * at its centre for whichever of the forecast and the ban the payload lacks.
 */
export function createEntryReader({ config, boundaries }) {
  function formatCenter(code) {
    const { lat, lon } = boundaries.getCenter(code);
    return {
      lat: lat.toFixed(COORDINATE_DECIMALS),
      lon: lon.toFixed(COORDINATE_DECIMALS),
    };
  }

  const readForecast = createPointCache({
    async read(code, { httpClient, now }) {
      const { lat, lon } = formatCenter(code);
      const { json } = await httpClient.requestJson(
        `${config.smhiFireRiskUrl}/geotype/point/lon/${lon}/lat/${lat}/data.json`,
        REQUEST_OPTIONS,
      );
      return parsePointForecast(json, now);
    },
    getExpiry: ({ forecastIssuedAt }, now) =>
      Math.max(Date.parse(forecastIssuedAt) + RUN_INTERVAL_MS, now + HOUR_MS),
  });

  const readBurnBan = createPointCache({
    async read(code, { httpClient, now }) {
      const { lat, lon } = formatCenter(code);
      const { json } = await httpClient.requestJson(
        `${config.mcfBurnBanPointUrl}/sv/${lat}/${lon}`,
        REQUEST_OPTIONS,
      );
      return {
        ...parsePointBurnBan(json),
        fetchedAt: new Date(now).toISOString(),
      };
    },
    getExpiry: (ban, now) => now + HOUR_MS,
  });

  return async function getEntry({ key: code, payload, now, httpClient }) {
    if (getMunicipality(code) === null) return null;
    const listedFireRisk = payload?.municipalities[code];
    if (listedFireRisk && !listedFireRisk.isPartial) return listedFireRisk;

    const fireRisk =
      listedFireRisk ?? createEmptyFireRisk(code, { boundaries, now });
    const context = { httpClient, now };
    const [forecast, ban] = await Promise.allSettled([
      isRunCurrent(fireRisk.forecastIssuedAt, now)
        ? {}
        : readForecast(code, context),
      fireRisk.burnBan === "unknown" ? readBurnBan(code, context) : {},
    ]);
    if (forecast.reason && ban.reason) throw forecast.reason;
    return { ...fireRisk, ...forecast.value, ...ban.value };
  };
}
