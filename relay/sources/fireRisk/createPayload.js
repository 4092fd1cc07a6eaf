import { isExpired } from "@vardkase/domain/feedItem.js";
import {
  MAX_BURN_BAN_AGE_MS,
  selectForecastDays,
} from "@vardkase/domain/fireRisk.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { isRunCurrent } from "./forecastRun.js";

/** Returns a FireRisk with no forecast and an unknown ban. */
export function createEmptyFireRisk(municipalityCode, { boundaries, now }) {
  return {
    municipalityCode,
    ...boundaries.getCenter(municipalityCode),
    days: selectForecastDays([], now),
    forecastIssuedAt: null,
    burnBan: "unknown",
    burnBanDetails: null,
    fetchedAt: new Date(now).toISOString(),
  };
}

/** Returns the payload for the source's state, in which either `forecast` or `bans` can be null. */
export function createPayload({ forecast, bans, stampedAt }, context) {
  const { now } = context;
  const areBansCurrent =
    bans !== null && now - bans.fetchedAt <= MAX_BURN_BAN_AGE_MS;
  const isPartial = !areBansCurrent || !isRunCurrent(forecast?.issuedAt, now);

  const entries = MUNICIPALITIES.map(({ code }) => [
    code,
    {
      ...createEmptyFireRisk(code, context),
      ...(forecast && {
        days: forecast.daysByCode[code],
        forecastIssuedAt: forecast.issuedAt,
      }),
      ...(areBansCurrent && bans.banByCode[code]),
      fetchedAt: new Date(stampedAt).toISOString(),
      ...(isPartial && { isPartial }),
    },
  ]);
  return {
    municipalities: Object.fromEntries(entries),
    items: Object.values(bans?.changeByCode ?? {}).filter(
      (item) => !isExpired(item, now),
    ),
  };
}
