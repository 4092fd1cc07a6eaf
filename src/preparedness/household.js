const DAY_COUNT = 7;
const MIN_LITERS_PER_PERSON_DAY = 3;
const MAX_LITERS_PER_PERSON_DAY = 5;
const MEALS_PER_PERSON_DAY = 3;
const CASH_SEK_PER_ADULT = 1000;

/** The fields of a household, with their ranges. The default of each is `min`. */
export const HOUSEHOLD_LIMITS = {
  adultCount: { min: 1, max: 20 },
  childCount: { min: 0, max: 20 },
  petCount: { min: 0, max: 20 },
};

/** Returns a valid household: each of `counts` clamped to its range, or the default if it is no integer. */
export function createHousehold(counts) {
  return Object.fromEntries(
    Object.entries(HOUSEHOLD_LIMITS).map(([field, { min, max }]) => {
      const count = counts?.[field];
      return [
        field,
        Number.isInteger(count) ? Math.min(Math.max(count, min), max) : min,
      ];
    }),
  );
}

/** Returns what the people of a household need for a week. A child counts as a whole person, except for cash. */
export function getWeeklyAmounts({ adultCount, childCount }) {
  const personDayCount = (adultCount + childCount) * DAY_COUNT;
  return {
    minWaterLiters: personDayCount * MIN_LITERS_PER_PERSON_DAY,
    maxWaterLiters: personDayCount * MAX_LITERS_PER_PERSON_DAY,
    mealCount: personDayCount * MEALS_PER_PERSON_DAY,
    cashSek: adultCount * CASH_SEK_PER_ADULT,
  };
}
