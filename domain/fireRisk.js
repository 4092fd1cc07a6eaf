import { parseFeedItems } from "./feedItem.js";
import { parseIsoTimestamp } from "./isoTimestamp.js";
import { addDays, DAY_MS, getStockholmDate, HOUR_MS } from "./time.js";

/*
 * A FireRisk describes one municipality:
 *
 * - `municipalityCode`, and `lat` and `lon` of its centre.
 * - `days`: six `{ date, index }`. `index` is one of FIRE_RISK_INDEXES, or null for no forecast.
 * - `forecastIssuedAt`: when SMHI approved the forecast, or null if it could not be read.
 * - `burnBan`: one of BURN_BAN_STATUSES.
 * - `burnBanDetails`: the authority's `{ statusText, description, authority, url, startsAt }`, or null.
 * - `fetchedAt`: a time at which the ban status was read. A poll that changes nothing leaves it as it is.
 * - `isPartial`: present if the relay has no forecast or no ban statuses from the bulk requests.
 */

export const FIRE_RISK_INDEXES = [1, 2, 3, 4, 5, 6];

const BURN_BAN_STATUSES = ["none", "ban", "relaxed", "unknown"];
const FORECAST_DAY_COUNT = 6;
const CURRENT_BURN_BAN_AGE_MS = 3 * HOUR_MS;

/** The age beyond which a ban status counts as unknown. */
export const MAX_BURN_BAN_AGE_MS = DAY_MS;

/** Returns SMHI's name for `index`: "1" to "5", and "5E" for 6. */
export function formatFireRiskIndex(index) {
  return index === 6 ? "5E" : String(index);
}

/** Returns today's date in Europe/Stockholm and the five after it. */
export function getForecastDates(now) {
  const today = getStockholmDate(now);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) =>
    addDays(today, dayOffset),
  );
}

/** Returns the index that `days` has for `date`, or null. */
export function findFireRiskIndex(days, date) {
  return days.find((day) => day.date === date)?.index ?? null;
}

/** Returns six days from today, with a null index for each date that `days` lacks. */
export function selectForecastDays(days, now) {
  return getForecastDates(now).map((date) => ({
    date,
    index: findFireRiskIndex(days, date),
  }));
}

function getLatestBurnBan({ fireRisk, confirmedAt, change }) {
  const checkedAt = Math.max(
    fireRisk ? Date.parse(fireRisk.fetchedAt) : 0,
    confirmedAt ?? 0,
  );
  if (change && Date.parse(change.publishedAt) > checkedAt) {
    return {
      status: BURN_BAN_STATUSES.includes(change.burnBan)
        ? change.burnBan
        : "unknown",
      details: {
        statusText: change.title,
        description: change.body,
        authority: change.authority,
        url: change.sourceUrl,
        startsAt: change.startsAt,
      },
      checkedAt: Date.parse(change.publishedAt),
    };
  }
  return {
    status: fireRisk?.burnBan ?? "unknown",
    details: fireRisk?.burnBanDetails ?? null,
    checkedAt,
  };
}

/**
 * Returns what may be said about a ban at `now`, as `{ status, details, checkedAt, isCurrent }`.
 * `confirmedAt` is a later time at which `fireRisk` was found unchanged, and `change` is the
 * municipality's burnBan FeedItem, which a push can deliver ahead of the dataset; each may be null.
 * An old ban remains a ban, but "none" becomes "unknown" after MAX_BURN_BAN_AGE_MS.
 */
export function resolveBurnBan({ fireRisk, confirmedAt, change, now }) {
  const latest = getLatestBurnBan({ fireRisk, confirmedAt, change });
  const ageMs = now - latest.checkedAt;
  const isCurrent = Math.abs(ageMs) < CURRENT_BURN_BAN_AGE_MS;
  return latest.status === "none" && ageMs > MAX_BURN_BAN_AGE_MS
    ? { ...latest, status: "unknown", details: null, isCurrent }
    : { ...latest, isCurrent };
}

function isForecastDay(day) {
  return (
    typeof day?.date === "string" &&
    (day.index === null || FIRE_RISK_INDEXES.includes(day.index))
  );
}

function isOptionalTimestamp(value) {
  return (value ?? null) === null || parseIsoTimestamp(value) !== null;
}

function areBurnBanDetails(details) {
  return (
    Object.values(details).every((text) => typeof (text ?? "") === "string") &&
    isOptionalTimestamp(details.startsAt)
  );
}

/** Returns `json` if it is the FireRisk of `municipalityCode`, and throws otherwise. */
export function parseFireRisk(json, municipalityCode) {
  const isValid =
    json?.municipalityCode === municipalityCode &&
    Array.isArray(json.days) &&
    json.days.every(isForecastDay) &&
    BURN_BAN_STATUSES.includes(json.burnBan) &&
    areBurnBanDetails(json.burnBanDetails ?? {}) &&
    isOptionalTimestamp(json.forecastIssuedAt) &&
    parseIsoTimestamp(json.fetchedAt) !== null;
  if (!isValid) {
    throw new Error(`Expected a FireRisk for municipality ${municipalityCode}`);
  }
  return json;
}

/**
 * Returns the fire-risk payload `{ municipalities: { [code]: FireRisk }, items }`, or throws if `json`
 * is something else. `municipalities` is absent from a payload that was stored from a push snapshot alone.
 */
export function parseFireRiskPayload(json) {
  const items = parseFeedItems(json);
  if (items.some((item) => item.kind !== "burnBan")) {
    throw new Error('Expected every item to have the kind "burnBan"');
  }
  const { municipalities = {} } = json;
  const isObject =
    typeof municipalities === "object" &&
    municipalities !== null &&
    !Array.isArray(municipalities);
  if (!isObject) {
    throw new Error("Expected municipalities to be an object");
  }
  for (const [code, fireRisk] of Object.entries(municipalities)) {
    parseFireRisk(fireRisk, code);
  }
  return { municipalities, items };
}
