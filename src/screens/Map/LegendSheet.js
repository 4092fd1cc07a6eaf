import { FIRE_RISK_INDEXES } from "@vardkase/domain/fireRisk.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "~/components/Badge";
import Button from "~/components/Button";
import LevelBadge from "~/components/LevelBadge";
import Notice from "~/components/Notice";
import SectionTitle from "~/components/SectionTitle";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import FireRiskBadge from "~/containers/FireRiskSheet/FireRiskBadge";
import Pin, { ClusterPin, PositionPin } from "~/containers/Map/Pin";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { HAS_OFFICIAL_BORDERS } from "~/map/land";
import { CLUSTER_SIZE, PIN_TYPES } from "~/map/pins";
import { LEVEL_STYLES } from "~/theme";

const EXAMPLE_CLUSTER_COUNT = 8;

function Entry({ label, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.entry, hasLargeText && styles.wideEntry]}>
      <View style={styles.symbol}>{children}</View>
      <Text variant="note" color="onSurface" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** `onRetry` is given when the base map did not load and can be tried again. */
export default function LegendSheet({ isSimplified, onRetry, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("map.legend.title")}
      testID="map-legend"
      onDismiss={onDismiss}
    >
      {isSimplified && (
        <Notice
          icon="map-outline"
          title={t("map.simplified.title")}
          text={t("map.simplified.text")}
        />
      )}
      {onRetry && (
        <Button
          mode="tonal"
          icon="refresh"
          label={t("map.simplified.retry")}
          onPress={() => {
            onDismiss();
            onRetry();
          }}
        />
      )}

      <SectionTitle style={styles.title}>{t("map.legend.areas")}</SectionTitle>
      <View style={styles.badges}>
        {Object.keys(LEVEL_STYLES).map((level) => (
          <LevelBadge key={level} level={level} />
        ))}
        <Badge icon="information" label={t("common.badge.message")} />
      </View>

      <SectionTitle style={styles.title}>{t("map.legend.pins")}</SectionTitle>
      <View style={styles.entries}>
        {Object.keys(PIN_TYPES).map((type) => (
          <Entry key={type} label={t(`map.legend.pin.${type}`)}>
            <Pin type={type} />
          </Entry>
        ))}
        <Entry label={t("map.legend.cluster")}>
          <ClusterPin layer="shelters" count={EXAMPLE_CLUSTER_COUNT} />
        </Entry>
        <Entry label={t("map.legend.position")}>
          <PositionPin />
        </Entry>
      </View>
      <Text variant="secondary">{t("map.legend.pinNote")}</Text>

      <SectionTitle style={styles.title}>
        {t("map.fireRisk.title")}
      </SectionTitle>
      <View style={styles.entries}>
        {[...FIRE_RISK_INDEXES, null].map((index) => (
          <Entry key={index} label={t(`fire.levels.${index ?? "none"}`)}>
            <FireRiskBadge index={index} />
          </Entry>
        ))}
      </View>
      {!HAS_OFFICIAL_BORDERS && (
        <Text variant="secondary">{t("map.legend.approximateBorders")}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: 0, marginTop: 4 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  entries: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  entry: {
    width: "50%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingRight: 4,
  },
  wideEntry: { width: "100%" },
  symbol: { minWidth: CLUSTER_SIZE, alignItems: "center" },
  label: { flex: 1 },
});
