import {
  getCounty,
  getCountyCode,
  getMunicipality,
  getMunicipalityCodesInCounty,
} from "@vardkase/domain/municipalities.js";
import {
  addDays,
  getStockholmDate,
  getStockholmTime,
} from "@vardkase/domain/time.js";

const RELATIVE_DAY_OFFSETS = { today: 0, yesterday: -1, tomorrow: 1 };
// Their validTo only limits how long the item is listed. It is not the end of the danger or the ban.
const KINDS_WITHOUT_VALIDITY = ["vma", "burnBan"];

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isInCurrentYear(date, now) {
  return date.slice(0, 4) === getStockholmDate(now).slice(0, 4);
}

/** Formats a "YYYY-MM-DD" date as "8 jan", with the year if `hasYear` or if it is not the current one. */
export function formatCalendarDate(date, now, t, { hasYear } = {}) {
  const [year, month, day] = date.split("-").map(Number);
  const isYearShown = hasYear || !isInCurrentYear(date, now);
  return t(isYearShown ? "common.time.dateWithYear" : "common.time.date", {
    day,
    month: t(`common.time.months.${month - 1}`),
    year,
  });
}

/** Formats a "YYYY-MM-DD" date as "i dag", "i går", "i morgon" or "8 jan". */
export function formatDay(date, now, t, options) {
  const today = getStockholmDate(now);
  const relativeDay = Object.keys(RELATIVE_DAY_OFFSETS).find(
    (key) => addDays(today, RELATIVE_DAY_OFFSETS[key]) === date,
  );
  return relativeDay
    ? t(`common.time.${relativeDay}`)
    : formatCalendarDate(date, now, t, options);
}

/** Formats an ISO string or epoch milliseconds as "i dag 14:32", in Europe/Stockholm. */
export function formatDayAndTime(time, now, t, options) {
  const timestamp = new Date(time).getTime();
  return `${formatDay(getStockholmDate(timestamp), now, t, options)} ${getStockholmTime(timestamp)}`;
}

/** As formatDayAndTime, but only "14:32" for a time today. */
export function formatTime(time, now, t) {
  const timestamp = new Date(time).getTime();
  return getStockholmDate(timestamp) === getStockholmDate(now)
    ? getStockholmTime(timestamp)
    : formatDayAndTime(timestamp, now, t);
}

/** Formats an item's period of validity, or returns null if its source states none. */
export function formatValidity({ kind, validFrom, validTo }, now, t) {
  if (KINDS_WITHOUT_VALIDITY.includes(kind)) return null;
  if (validFrom === null && validTo === null) return null;
  // If only one end had its year, the other would be read as in the same year.
  const hasYear = [validFrom, validTo].some(
    (time) => time && !isInCurrentYear(getStockholmDate(Date.parse(time)), now),
  );
  const from = validFrom && formatDayAndTime(validFrom, now, t, { hasYear });
  const to = validTo && formatDayAndTime(validTo, now, t, { hasYear });
  if (from && to) {
    const endsAt = Date.parse(validTo);
    const isOneDay =
      getStockholmDate(Date.parse(validFrom)) === getStockholmDate(endsAt);
    return capitalizeFirst(
      isOneDay ? `${from}–${getStockholmTime(endsAt)}` : `${from} – ${to}`,
    );
  }
  return from
    ? t("common.time.fromOnwards", { from })
    : t("common.time.until", { to });
}

/** Formats a whole number with the language's thousands separator. */
export function formatInteger(value, t) {
  return String(value).replace(
    /\B(?=(\d{3})+$)/g,
    t("common.number.groupSeparator"),
  );
}

/** Formats metres as "140 m", "2,4 km" or "31 km". */
export function formatDistance(meters, t) {
  const roundedMeters = Math.max(Math.round(meters / 10) * 10, 10);
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  const kilometers = meters / 1000;
  const digits = kilometers.toFixed(kilometers < 9.95 ? 1 : 0);
  return `${digits.replace(".", t("common.number.decimalSeparator"))}\u00a0km`;
}

/** Names the municipalities in `item.areas`, with a whole county by its own name. Null if there are none. */
export function formatMunicipalities(item, t) {
  if (item.isNationwide) return t("common.area.country");
  const codes = item.areas.filter(getMunicipality);
  const names = [...new Set(codes.map(getCountyCode))].flatMap((countyCode) => {
    const countyCodes = getMunicipalityCodesInCounty(countyCode);
    const affectedCodes = countyCodes.filter((code) => codes.includes(code));
    return affectedCodes.length === countyCodes.length
      ? getCounty(countyCode).name
      : affectedCodes.map((code) => getMunicipality(code).name);
  });
  return names.join(", ") || null;
}

/** Returns the source's own name for the item's area, after the road number if there is one. */
export function formatArea(item, t) {
  const areaName =
    item.translations[t("common.languageCode")]?.areaLabel ||
    item.areaLabel ||
    formatMunicipalities(item, t);
  const startsWithRoad = areaName?.startsWith(`${item.roadNumber} `);
  return joinFacts([!startsWithRoad && item.roadNumber, areaName]);
}

/** Joins the non-empty `facts` into one line. */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(" · ");
}
