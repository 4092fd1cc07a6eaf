import { getStockholmDate } from "@vardkase/domain/time.js";
import { capitalizeFirst, formatDay } from "~/i18n/format";

/** Turns `items`, sorted newest first, into the rows of a DatasetList with a heading for each day. */
export function groupRowsByDay(items, now, t) {
  const rows = [];
  let currentDate = null;
  for (const item of items) {
    const date = getStockholmDate(Date.parse(item.updatedAt));
    if (date !== currentDate)
      rows.push({ heading: capitalizeFirst(formatDay(date, now, t)) });
    currentDate = date;
    rows.push({ item });
  }
  return rows;
}
