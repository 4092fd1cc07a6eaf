import {
  addDays,
  getStockholmDate,
  getStockholmOffsetMs,
  MINUTE_MS,
} from "./time.js";

export const SIREN_TEST_TIME = "15:00";

const TEST_MONTHS = ["03", "06", "09", "12"];
const MONDAY = 1;

// No other public holiday can fall on the first Monday of a test month.
const NATIONAL_DAY = "06-06";

// The test counts as current from NOTICE_BEFORE_MS before its start until NOTICE_AFTER_MS after it.
const NOTICE_BEFORE_MS = 60 * MINUTE_MS;
const NOTICE_AFTER_MS = 15 * MINUTE_MS;

function getTestInMonth(year, month) {
  const firstDay = `${year}-${month}-01`;
  const weekday = new Date(firstDay).getUTCDay();
  const firstMonday = addDays(firstDay, (MONDAY - weekday + 7) % 7);
  const date = firstMonday.endsWith(NATIONAL_DAY)
    ? addDays(firstMonday, 7)
    : firstMonday;
  const wallClockTime = Date.parse(`${date}T${SIREN_TEST_TIME}:00Z`);
  return {
    date,
    startsAt: wallClockTime - getStockholmOffsetMs(wallClockTime),
  };
}

/**
 * Returns the current or next test of the outdoor sirens as `{ date, startsAt }`: "YYYY-MM-DD" and
 * epoch milliseconds. Tests are on the first Monday of each test month that is not a public holiday.
 */
export function getNextSirenTest(now) {
  const year = Number(getStockholmDate(now).slice(0, 4));
  return [year, year + 1]
    .flatMap((testYear) =>
      TEST_MONTHS.map((month) => getTestInMonth(testYear, month)),
    )
    .find(({ startsAt }) => now < startsAt + NOTICE_AFTER_MS);
}

/** Returns whether a test is about to start, is running or has just ended at `now`. */
export function isSirenTestCurrent(now) {
  return now >= getNextSirenTest(now).startsAt - NOTICE_BEFORE_MS;
}
