import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea, formatTime, formatValidity } from "~/i18n/format";
import { getItemIcon, getItemSourceName } from "~/lib/itemPresentation";
import ItemFactLine from "./ItemFactLine";

/** One FeedItem in a list: source, time, title, level and area. Opens Item detail. */
export default function ItemCard({ item }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const openItem = useOpenItem();
  const validity = item.kind === "warning" && formatValidity(item, now, t);

  return (
    <Card
      accessibilityHint={t("common.openDetailHint")}
      contentStyle={styles.card}
      testID="item-card"
      onPress={() => openItem(item)}
    >
      <View style={styles.topLine}>
        <View style={styles.source}>
          <Icon name={getItemIcon(item)} size={18} />
          <Text variant="secondary" weight="semibold" style={styles.shrinking}>
            {getItemSourceName(item, t)}
          </Text>
        </View>
        <Text variant="secondary">{formatTime(item.updatedAt, now, t)}</Text>
      </View>
      <Text variant="cardTitle">{getItemText(item, i18n.language).title}</Text>
      <ItemFactLine item={item} text={formatArea(item, t)} numberOfLines={2} />
      {validity && <Text variant="secondary">{validity}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  topLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  source: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
  },
  shrinking: { flexShrink: 1 },
});
