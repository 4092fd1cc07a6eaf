import { useNavigation } from "@react-navigation/native";
import { appliesToCounty } from "@vardkase/domain/feedItem.js";
import { getCounty } from "@vardkase/domain/municipalities.js";
import { selectLatestPoliceItems } from "@vardkase/domain/police.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import Text from "~/components/Text";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useDatasetItems } from "~/hooks/useDataset";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea, formatTime } from "~/i18n/format";
import { TOUCH_TARGET } from "~/theme";
import { useDatasetNote } from "./useDatasetNote";

const MAX_EVENT_COUNT = 2;

function EventRow({ item }) {
  const { t } = useTranslation();
  const now = useNow();
  const openItem = useOpenItem();
  const hasLargeText = useHasLargeText();

  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityHint={t("common.openDetailHint")}
      testID="home-police-event"
      onPress={() => openItem(item)}
    >
      <View style={[styles.row, !hasLargeText && styles.sideBySide]}>
        <View style={styles.event}>
          <Text variant="label" style={styles.shrinking}>
            {item.eventType ?? item.title}
          </Text>
          <Text variant="secondary" style={styles.shrinking}>
            {formatArea(item, t)}
          </Text>
        </View>
        <Text variant="secondary">{formatTime(item.publishedAt, now, t)}</Text>
      </View>
    </TouchableRipple>
  );
}

/** The latest police events in the county, or in the country while the municipality is unknown. */
export default function PoliceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const county = getCounty(useActiveMunicipality()?.countyCode);
  const allItems = useDatasetItems("police");
  const items = useMemo(
    () =>
      selectLatestPoliceItems(
        allItems.filter(
          (item) => !county || appliesToCounty(item, county.code),
        ),
        MAX_EVENT_COUNT,
      ),
    [allItems, county],
  );
  const isEmpty = items.length === 0;
  const datasetNote = useDatasetNote("police", { isEmpty });

  return (
    <RowCard testID="home-police-card">
      <ListRow
        icon="police-badge-outline"
        title={t("police.card.title", {
          area: county?.shortName ?? t("common.area.sweden"),
          context: county?.code,
        })}
        description={datasetNote ?? (isEmpty && t("police.card.none"))}
        testID="home-police-link"
        onPress={() => navigation.navigate("PoliceList")}
      />
      {items.map((item) => (
        <EventRow key={item.id} item={item} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  sideBySide: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
  event: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
  shrinking: { flexShrink: 1 },
});
