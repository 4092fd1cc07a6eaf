import { selectForecastDays } from "@vardkase/domain/fireRisk.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { formatDayAndTime } from "~/i18n/format";
import ForecastRow from "./ForecastRow";

/** Returns the catalogue key that explains why none of the days has an index, or null if one has. */
function getEmptyForecastKey(fireRisk, days) {
  if (days.some((day) => day.index !== null)) return null;
  const isPublishedAsEmpty =
    Boolean(fireRisk.forecastIssuedAt) &&
    fireRisk.days.some((day) => day.date === days[0].date) &&
    fireRisk.days.every((day) => day.index === null);
  return isPublishedAsEmpty ? "fire.outOfSeason" : "fire.forecastUnavailable";
}

export default function Forecast({ fireRisk }) {
  const { t } = useTranslation();
  const now = useNow();
  const days = selectForecastDays(fireRisk.days, now);
  const emptyForecastKey = getEmptyForecastKey(fireRisk, days);

  return (
    <>
      {emptyForecastKey && <Text variant="note">{t(emptyForecastKey)}</Text>}
      <View style={styles.rows}>
        {days.map((day) => (
          <ForecastRow key={day.date} day={day} />
        ))}
      </View>
      {fireRisk.forecastIssuedAt && (
        <Text variant="secondary">
          {t("fire.credit", {
            time: formatDayAndTime(fireRisk.forecastIssuedAt, now, t),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 10, paddingVertical: 2 } });
