import { compareByUpdatedAt } from "./feedItem.js";

/** Returns whether a police item summarises a night, day or weekend in a county rather than reports one event. */
export function isPoliceSummary(item) {
  return item.eventType?.startsWith("Sammanfattning") ?? false;
}

// "Övrigt" is often only the press office's opening hours.
function isRoutineNotice(item) {
  return isPoliceSummary(item) || item.eventType === "Övrigt";
}

/** Returns the newest `count` of `items`, newest first, with summaries only where events are too few. */
export function selectLatestPoliceItems(items, count) {
  const sortedItems = [...items].sort(compareByUpdatedAt);
  return [
    ...sortedItems.filter((item) => !isRoutineNotice(item)),
    ...sortedItems.filter(isRoutineNotice),
  ]
    .slice(0, count)
    .sort(compareByUpdatedAt);
}
