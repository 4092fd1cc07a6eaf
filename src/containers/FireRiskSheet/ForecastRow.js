import {
  FIRE_RISK_INDEXES,
  formatFireRiskIndex,
} from "@vardkase/domain/fireRisk.js";
import { getStockholmDate } from "@vardkase/domain/time.js";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { capitalizeFirst, formatCalendarDate } from "~/i18n/format";
import { createThemedStyles } from "~/theme";
import { getFireRiskColors } from "~/theme/fireRiskColors";
import FireRiskBadge from "./FireRiskBadge";

const MIN_SCALED_WIDTH_FOR_METER = 370;
const DATE_WIDTH = 102;

function formatForecastDate(date, now, t) {
  const dayName =
    date === getStockholmDate(now)
      ? t("common.time.today")
      : t(`fire.weekdays.${new Date(date).getUTCDay()}`);
  return capitalizeFirst(`${dayName} ${formatCalendarDate(date, now, t)}`);
}

function Meter({ index }) {
  const styles = useStyles();
  const filledStyle = { backgroundColor: getFireRiskColors(index).fill };
  return (
    <View style={styles.meter}>
      {FIRE_RISK_INDEXES.map((step) => (
        <View key={step} style={[styles.step, step <= index && filledStyle]} />
      ))}
    </View>
  );
}

export default function ForecastRow({ day: { date, index } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const hasForecast = index !== null;
  const dateText = formatForecastDate(date, now, t);
  const label = t(`fire.levels.${index ?? "none"}`);
  const levelText =
    hasForecast && t("fire.level", { level: formatFireRiskIndex(index) });

  return (
    <View
      accessible
      aria-label={[dateText, levelText, label].filter(Boolean).join(", ")}
      style={hasLargeText ? styles.stackedRow : styles.row}
      testID="fire-risk-day"
    >
      <Text
        variant="label"
        style={!hasLargeText && { width: DATE_WIDTH * fontScale }}
      >
        {dateText}
      </Text>
      <View style={[styles.row, !hasLargeText && styles.flexible]}>
        <FireRiskBadge index={index} />
        <Text
          variant="note"
          color={hasForecast ? "onSurface" : "onSurfaceVariant"}
          style={styles.flexible}
        >
          {label}
        </Text>
        {hasForecast && width / fontScale >= MIN_SCALED_WIDTH_FOR_METER && (
          <Meter index={index} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  stackedRow: { gap: 2 },
  flexible: { flex: 1 },
  meter: { flexDirection: "row", gap: 2 },
  step: {
    width: 7,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.outlineVariant,
  },
}));
