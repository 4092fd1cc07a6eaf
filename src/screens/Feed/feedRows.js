import {
  appliesToCounty,
  compareByUpdatedAt,
  isActiveWarning,
} from "@vardkase/domain/feedItem.js";
import { FEED_DATASET_NAMES } from "~/datasets/definitions";
import { groupRowsByDay } from "~/lib/groupRowsByDay";
import { isWeatherMessage } from "~/lib/itemPresentation";

/** The Feed's chips: the datasets that each lists, and whether its empty state means "no warnings". */
export const FEED_FILTERS = {
  all: { names: FEED_DATASET_NAMES, isWarningList: true },
  warnings: { names: ["vma", "weather"], isWarningList: true },
  news: { names: ["news"] },
  weather: { names: ["weather"], isWarningList: true },
  traffic: { names: ["traffic"] },
  police: { names: ["police"] },
};

/**
 * Returns the Feed's rows: active VMAs pinned on top, then the rest by day, newest first.
 * VMAs and news cover the country. The others are limited to `countyCode` unless it is null.
 */
export function getFeedRows({ itemsByDataset, filter, countyCode, now, t }) {
  const isInScope = (item) =>
    countyCode === null ||
    item.source === "crisis" ||
    appliesToCounty(item, countyCode);

  const isPinned = (item) => item.kind === "vma" && isActiveWarning(item, now);

  const items = FEED_FILTERS[filter].names
    .flatMap((name) => itemsByDataset[name])
    .filter(
      (item) =>
        isInScope(item) && !(filter === "warnings" && isWeatherMessage(item)),
    )
    .sort(compareByUpdatedAt);

  return [
    ...items.filter(isPinned).map((item) => ({ item })),
    ...groupRowsByDay(
      items.filter((item) => !isPinned(item)),
      now,
      t,
    ),
  ];
}
