import {
  FIRE_RISK_INDEXES,
  formatFireRiskIndex,
} from "@vardkase/domain/fireRisk.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Text from "~/components/Text";
import { useHasFireRiskToday } from "~/hooks/useFireRiskIndexes";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { createThemedStyles } from "~/theme";
import { getFireRiskColors } from "~/theme/fireRiskColors";
import { FLOATING_STYLE } from "./floatingStyle";

function Step({ index }) {
  const styles = useStyles();
  const { fill, text } = getFireRiskColors(index);
  return (
    <Text
      variant="badge"
      color={text}
      style={[styles.step, { backgroundColor: fill }]}
    >
      {formatFireRiskIndex(index)}
    </Text>
  );
}

/** The legend of the fire risk shading. `indexByCode` has today's index, or null, for each municipality. */
export default function FireRiskScale({ indexByCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasData = useHasFireRiskToday();
  // With large text it would cover a small map, and LegendSheet has the same scale.
  const hasLargeText = useHasLargeText();
  if (!hasData || hasLargeText) return null;

  const hasForecast = Object.values(indexByCode).some(
    (index) => index !== null,
  );
  const context = hasForecast ? undefined : "noForecast";

  return (
    <View style={styles.card} testID="map-fire-scale">
      <Text variant="badge">{t("map.fireRisk.title", { context })}</Text>
      {hasForecast && (
        <View aria-hidden style={styles.steps}>
          {FIRE_RISK_INDEXES.map((index) => (
            <Step key={index} index={index} />
          ))}
        </View>
      )}
      <Text variant="badge" weight="regular" color="onSurfaceVariant">
        {t("map.fireRisk.hint", { context })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...FLOATING_STYLE,
    maxWidth: "100%",
    gap: 3,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  steps: { flexDirection: "row", borderRadius: 6, overflow: "hidden" },
  step: { flex: 1, minWidth: 26, paddingVertical: 1, textAlign: "center" },
}));
