import { isUpcoming } from "@vardkase/domain/feedItem.js";
import { isRoadClosed } from "@vardkase/domain/traffic.js";
import { useTranslation } from "react-i18next";
import Badge from "~/components/Badge";
import LevelBadge from "~/components/LevelBadge";
import { isDatasetStale } from "~/datasets/freshness";
import { useAppStore } from "~/hooks/useAppStore";
import { useDataset } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { getItemDatasetName, isWeatherMessage } from "~/lib/itemPresentation";

/** Returns the badges of `item` as elements: its level or state, and the stale mark. */
export function useItemBadges(item) {
  const { t } = useTranslation();
  const now = useNow();
  const dataset = useDataset(getItemDatasetName(item));
  const isStale = useAppStore("clock", ({ deviceNow }) =>
    isDatasetStale(dataset, deviceNow),
  );
  const isEnded = item.endedAt !== null;

  const isPlanned = item.source === "traffic" && isUpcoming(item, now);

  return [
    item.level !== "none" && !isEnded && (
      <LevelBadge key="level" level={item.level} />
    ),
    isEnded && (
      <Badge key="ended" icon="check" label={t("common.badge.ended")} />
    ),
    isWeatherMessage(item) && !isEnded && (
      <Badge
        key="message"
        icon="information"
        label={t("common.badge.message")}
      />
    ),
    item.kind === "accident" && isRoadClosed(item) && (
      <Badge
        key="closure"
        icon="minus-circle"
        label={t("traffic.kind.closure")}
      />
    ),
    isPlanned && (
      <Badge
        key="planned"
        icon="calendar-clock"
        label={t("common.badge.planned")}
      />
    ),
    isStale && (
      <Badge
        key="stale"
        icon="history"
        label={t("common.badge.stale")}
        fill="offline"
        color="onOffline"
      />
    ),
  ].filter(Boolean);
}

/** The badges of `item`, as siblings. */
export default function ItemBadges({ item }) {
  return useItemBadges(item);
}
