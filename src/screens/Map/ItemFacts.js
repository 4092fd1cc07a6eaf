import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ItemFactLine from "~/containers/ItemFactLine";
import { useNow } from "~/hooks/useNow";
import { formatTime, formatValidity, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";
import { formatMemberDistance } from "./formatMemberDistance";

/** An item's badges, then its source, time and distance. */
export default function ItemFacts({ item, position }) {
  const { t } = useTranslation();
  const now = useNow();
  const text = joinFacts([
    getItemSourceName(item, t),
    formatValidity(item, now, t) ?? formatTime(item.updatedAt, now, t),
    formatMemberDistance(item, position, t),
    item.source === "police" && t("map.approximatePosition"),
  ]);

  return <ItemFactLine item={item} text={text} style={styles.line} />;
}

const styles = StyleSheet.create({ line: { marginTop: 4 } });
