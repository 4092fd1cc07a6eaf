import { getItemText } from "@vardkase/domain/feedItem.js";
import { getStockholmDate, getStockholmTime } from "@vardkase/domain/time.js";
import { useTranslation } from "react-i18next";
import { formatArea, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";
import { useLinks } from "./useLinks";

/** Returns a function that shares an item's text, source and time. */
export function useShareItem() {
  const { t, i18n } = useTranslation();
  const { shareText } = useLinks();

  function getStateLabel(item) {
    if (item.endedAt !== null) return t("common.badge.ended");
    return item.level === "none" ? null : t(`common.level.${item.level}`);
  }

  return function shareItem(item) {
    const { title, body } = getItemText(item, i18n.language);
    const updatedAt = Date.parse(item.updatedAt);
    // A message is read later, so "today" would mislead.
    const time = `${getStockholmDate(updatedAt)} ${getStockholmTime(updatedAt)}`;
    const source = t("item.source", { source: getItemSourceName(item, t) });
    const paragraphs = [
      joinFacts([getStateLabel(item), formatArea(item, t)]),
      title,
      body,
      joinFacts([source, time]),
      item.sourceUrl,
    ];
    return shareText(paragraphs.filter(Boolean).join("\n\n"));
  };
}
