import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "~/components/Badge";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import ItemBadges from "~/containers/ItemBadges";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import {
  formatDistance,
  formatMunicipalities,
  formatValidity,
} from "~/i18n/format";
import { getTrafficDistanceMeters } from "~/lib/getTrafficDistanceMeters";
import { getItemIcon } from "~/lib/itemPresentation";

const LABELLED_KINDS = ["accident", "closure", "roadwork"];
const EMPHASIZED_ICON_PALETTE = { fill: "primary", color: "onPrimary" };

/** A disruption can be anything from a fallen tree to a cancelled ferry, so its own title names it. */
function getKindLabel(item, t) {
  return LABELLED_KINDS.includes(item.kind)
    ? t(`traffic.kind.${item.kind}`)
    : item.title;
}

/** Coloured like the road's sign: green for a European route and blue for any other. */
function RoadBadge({ roadNumber }) {
  const fill = roadNumber.startsWith("E") ? "success" : "primary";
  return <Badge label={roadNumber} fill={fill} color="surface" />;
}

/** One traffic item: kind, road, distance from `origin`, location and validity. Opens Item detail. */
export default function TrafficCard({ item, origin }) {
  const { t } = useTranslation();
  const now = useNow();
  const openItem = useOpenItem();
  const hasLargeText = useHasLargeText();
  const isAccident = item.kind === "accident";
  const distanceMeters = getTrafficDistanceMeters(item, origin);
  const location = item.areaLabel ?? formatMunicipalities(item, t);
  const validity = formatValidity(item, now, t);

  return (
    <Card
      accessibilityHint={t("common.openDetailHint")}
      contentStyle={styles.card}
      testID="traffic-card"
      onPress={() => openItem(item)}
    >
      {!hasLargeText && (
        <IconTile
          name={getItemIcon(item)}
          {...(isAccident && EMPHASIZED_ICON_PALETTE)}
        />
      )}
      <View style={styles.texts}>
        <View style={[styles.topLine, !hasLargeText && styles.sideBySide]}>
          <View style={styles.heading}>
            <Text variant="cardTitle" style={styles.title}>
              {getKindLabel(item, t)}
            </Text>
            {item.roadNumber !== null && (
              <RoadBadge roadNumber={item.roadNumber} />
            )}
            {item.plannedClosure && (
              <Badge
                icon="calendar-clock"
                label={t("traffic.facts.plannedClosure")}
              />
            )}
            <ItemBadges item={item} />
          </View>
          {distanceMeters !== null && (
            <Text variant="label">{formatDistance(distanceMeters, t)}</Text>
          )}
        </View>
        {location && (
          <Text variant="note" color="onSurface" accessibilityLanguage="sv">
            {location}
          </Text>
        )}
        {item.kind === "disruption" && item.body !== "" && (
          <Text variant="note" numberOfLines={2} accessibilityLanguage="sv">
            {item.body}
          </Text>
        )}
        {validity && <Text variant="secondary">{validity}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 12, paddingVertical: 14 },
  texts: { flex: 1, gap: 4 },
  topLine: { rowGap: 4, columnGap: 12 },
  sideBySide: { flexDirection: "row", justifyContent: "space-between" },
  heading: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 4,
    columnGap: 8,
  },
  title: { flexShrink: 1 },
});
