import { getStockholmTime } from "@vardkase/domain/time.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import Text from "~/components/Text";
import ItemBadges from "~/containers/ItemBadges";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea } from "~/i18n/format";

/** One police item under its day's heading: type, time, location and summary. Opens Item detail. */
export default function PoliceEventCard({ item }) {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const hasLargeText = useHasLargeText();

  return (
    <Card
      accessibilityHint={t("common.openDetailHint")}
      contentStyle={styles.card}
      testID="police-card"
      onPress={() => openItem(item)}
    >
      <View style={[styles.topLine, hasLargeText && styles.wrapping]}>
        <Text
          variant="cardTitle"
          accessibilityLanguage="sv"
          style={styles.title}
        >
          {item.eventType ?? item.title}
        </Text>
        <Text variant="secondary">
          {getStockholmTime(Date.parse(item.publishedAt))}
        </Text>
      </View>
      <Text variant="secondary" weight="semibold">
        {formatArea(item, t)}
      </Text>
      {item.body !== "" && (
        <Text variant="note" color="onSurface" accessibilityLanguage="sv">
          {item.body}
        </Text>
      )}
      <ItemBadges item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  topLine: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  wrapping: { flexWrap: "wrap" },
  title: { flexShrink: 1 },
});
