import { compareByUpdatedAt } from "@vardkase/domain/feedItem.js";
import { COUNTIES, getCountyCode } from "@vardkase/domain/municipalities.js";
import { groupRowsByDay } from "~/lib/groupRowsByDay";

export const COUNTRY_REGION = "country";

/** Returns the list's rows, newest first and by day, for each county code and for COUNTRY_REGION. */
export function getRowsByRegion(items, now, t) {
  const sortedItems = [...items].sort(compareByUpdatedAt);
  const itemsByRegion = new Map([
    [COUNTRY_REGION, sortedItems],
    ...COUNTIES.map(({ code }) => [code, []]),
  ]);
  for (const item of sortedItems) {
    // A police item never spans two counties.
    const [municipalityCode] = item.areas;
    if (municipalityCode)
      itemsByRegion.get(getCountyCode(municipalityCode))?.push(item);
  }
  return new Map(
    [...itemsByRegion].map(([region, regionItems]) => [
      region,
      groupRowsByDay(regionItems, now, t),
    ]),
  );
}
