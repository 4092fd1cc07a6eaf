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

/** The badges of an item, as siblings: its level or state, and the stale mark. */
export default function ItemBadges({ item }) {
  const { t } = useTranslation();
  const now = useNow();
  const dataset = useDataset(getItemDatasetName(item));
  const isStale = useAppStore("clock", ({ deviceNow }) =>
    isDatasetStale(dataset, deviceNow),
  );
  const isEnded = item.endedAt !== null;

  const isPlanned = item.source === "traffic" && isUpcoming(item, now);

  return (
    <>
      {item.level !== "none" && !isEnded && <LevelBadge level={item.level} />}
      {isEnded && <Badge icon="check" label={t("common.badge.ended")} />}
      {isWeatherMessage(item) && !isEnded && (
        <Badge icon="information" label={t("common.badge.message")} />
      )}
      {item.kind === "accident" && isRoadClosed(item) && (
        <Badge icon="minus-circle" label={t("traffic.kind.closure")} />
      )}
      {isPlanned && (
        <Badge icon="calendar-clock" label={t("common.badge.planned")} />
      )}
      {isStale && (
        <Badge
          icon="history"
          label={t("common.badge.stale")}
          fill="offline"
          color="onOffline"
        />
      )}
    </>
  );
}
