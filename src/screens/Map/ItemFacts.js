import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "~/components/Text";
import ItemBadges from "~/containers/ItemBadges";
import { useNow } from "~/hooks/useNow";
import { formatTime, formatValidity, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";
import { formatMemberDistance } from "./formatMemberDistance";

/** An item's badges, then its source, time and distance. */
export default function ItemFacts({ item, position }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View style={styles.facts}>
      <ItemBadges item={item} />
      <Text variant="secondary" style={styles.text}>
        {joinFacts([
          getItemSourceName(item, t),
          formatValidity(item, now, t) ?? formatTime(item.updatedAt, now, t),
          formatMemberDistance(item, position, t),
          item.source === "police" && t("map.approximatePosition"),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
    marginTop: 4,
  },
  text: { flexShrink: 1 },
});
