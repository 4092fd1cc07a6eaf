export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const hourFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Europe/Stockholm",
  hour: "2-digit",
  hour12: false,
});

// Intl calls the OS on Hermes and is slow. The offset changes only on a whole UTC hour.
const offsetByHourIndex = new Map();

/** Returns the offset of Europe/Stockholm from UTC at `timestamp`, in milliseconds. */
export function getStockholmOffsetMs(timestamp) {
  const hourIndex = Math.floor(timestamp / HOUR_MS);
  if (!offsetByHourIndex.has(hourIndex)) {
    const date = new Date(timestamp);
    const localHour = parseInt(hourFormat.format(date), 10);
    const offsetHours = (localHour - date.getUTCHours() + 24) % 24;
    offsetByHourIndex.set(hourIndex, offsetHours * HOUR_MS);
  }
  return offsetByHourIndex.get(hourIndex);
}

function toStockholmIsoString(timestamp) {
  return new Date(timestamp + getStockholmOffsetMs(timestamp)).toISOString();
}

/** Returns the date in Europe/Stockholm as "YYYY-MM-DD". */
export function getStockholmDate(timestamp) {
  return toStockholmIsoString(timestamp).slice(0, 10);
}

/** Returns the time of day in Europe/Stockholm as "HH:MM". */
export function getStockholmTime(timestamp) {
  return toStockholmIsoString(timestamp).slice(11, 16);
}

/** Adds `dayCount` calendar days to a "YYYY-MM-DD" date. */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
