import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { getForecastDates } from "@vardkase/domain/fireRisk.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { getIsoTime, SUNDSVALL } from "./fixtures.js";

const IN_SEASON_INDEXES = [5, 6, 4, 3, 2, 1];
export const OUT_OF_SEASON_INDEXES = [null, null, null, null, null, null];

/** Returns the fields that give a FireRisk a ban. */
export function createBurnBan(details) {
  return {
    burnBan: "ban",
    burnBanDetails: {
      statusText: "Eldningsförbud",
      description: "Det är förbjudet att elda i skog och mark.",
      authority: "Länsstyrelsen i Västernorrlands län",
      url: "https://www.lansstyrelsen.se/vasternorrland",
      startsAt: getIsoTime(-72),
      ...details,
    },
  };
}

/** Returns a FireRisk without a ban. `indexes` are those of today and the next five days. */
export function createFireRisk({
  indexes = IN_SEASON_INDEXES,
  ...fields
} = {}) {
  return {
    municipalityCode: SUNDSVALL,
    lat: 62.39,
    lon: 17.31,
    days: getForecastDates(Date.now()).map((date, dayOffset) => ({
      date,
      index: indexes[dayOffset],
    })),
    forecastIssuedAt: getIsoTime(-2),
    burnBan: "none",
    burnBanDetails: null,
    fetchedAt: getIsoTime(),
    ...fields,
  };
}

/** Returns a payload in which every municipality has `createFireRisk(fields)`. */
export function createFireRiskPayload({ items = [], ...fields } = {}) {
  const entries = MUNICIPALITIES.map(({ code }) => [
    code,
    createFireRisk({ ...fields, municipalityCode: code }),
  ]);
  return { municipalities: Object.fromEntries(entries), items };
}

/** Returns the FeedItem of a ban that begins in Sundsvall. */
export function createBurnBanChange(fields) {
  const { burnBan, burnBanDetails } = createBurnBan();
  return createFeedItem({
    id: `burnBan:${SUNDSVALL}:${Date.now()}`,
    incidentId: `burnBan:${SUNDSVALL}`,
    source: "fire",
    kind: "burnBan",
    burnBan,
    title: burnBanDetails.statusText,
    body: burnBanDetails.description,
    authority: burnBanDetails.authority,
    startsAt: burnBanDetails.startsAt,
    areas: [SUNDSVALL],
    publishedAt: getIsoTime(),
    validTo: getIsoTime(24),
    sourceUrl: burnBanDetails.url,
    ...fields,
  });
}
