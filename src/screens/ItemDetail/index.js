import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import CardBoundary from "~/components/CardBoundary";
import IconButton from "~/components/IconButton";
import Notice from "~/components/Notice";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import Skeleton from "~/components/Skeleton";
import StateMessage from "~/components/StateMessage";
import ConnectionBar from "~/containers/ConnectionBar";
import DatasetPlaceholder from "~/containers/DatasetPlaceholder";
import { FEED_DATASET_NAMES } from "~/datasets/definitions";
import { useAppStore } from "~/hooks/useAppStore";
import { useNow } from "~/hooks/useNow";
import { useShareItem } from "~/hooks/useShareItem";
import { formatDayAndTime } from "~/i18n/format";
import { getItemDatasetName } from "~/lib/itemPresentation";
import AreaCard from "./AreaCard";
import LinksCard from "./LinksCard";
import SourceCard from "./SourceCard";
import TextCard from "./TextCard";
import { useIncident } from "./useIncident";

const ITEM_DATASET_NAMES = [...FEED_DATASET_NAMES, "fire-risk"];

function MissingItem({ onBack }) {
  const { t } = useTranslation();
  const isLoading = useAppStore("datasets", (datasets) =>
    ITEM_DATASET_NAMES.some((name) => !datasets[name].isSettled),
  );
  return (
    <Screen title={t("item.title.unknown")} testID="item-detail-screen">
      <ScrollContent>
        <DatasetPlaceholder isWarningList names={["vma", "weather", "news"]}>
          {isLoading ? (
            <Skeleton />
          ) : (
            <StateMessage
              icon="text-box-remove-outline"
              title={t("item.missing.title")}
              text={t("item.missing.text")}
            >
              <Button label={t("common.back")} onPress={onBack} />
            </StateMessage>
          )}
        </DatasetPlaceholder>
      </ScrollContent>
    </Screen>
  );
}

export default function ItemDetail({ route, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const shareItem = useShareItem();
  const { item, isRemoved } = useIncident(route.params.incidentId);
  if (item === null) return <MissingItem onBack={navigation.goBack} />;

  const datasetName = getItemDatasetName(item);
  const shareButton = !isRemoved && (
    <IconButton
      icon="share-variant"
      label={t("common.share")}
      color="onHeader"
      onPress={() => shareItem(item)}
    />
  );

  return (
    <Screen
      title={t(`item.title.${datasetName}`)}
      actions={shareButton}
      testID="item-detail-screen"
    >
      <ScrollContent>
        <ConnectionBar names={[datasetName]} />
        {item.kind === "vma" && item.endedAt !== null && (
          <Notice
            isLive
            icon="check-circle-outline"
            title={t("item.ended.title")}
            text={t("item.ended.text", {
              time: formatDayAndTime(item.endedAt, now, t),
            })}
          />
        )}
        {isRemoved && (
          <Notice
            isLive
            title={t("item.removed.title")}
            text={t("item.removed.text")}
          />
        )}
        <TextCard item={item} isRemoved={isRemoved} />
        <CardBoundary>
          <AreaCard item={item} isRemoved={isRemoved} />
        </CardBoundary>
        <LinksCard links={item.links} />
        <SourceCard item={item} />
      </ScrollContent>
    </Screen>
  );
}
