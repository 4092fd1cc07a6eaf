import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Text from "~/components/Text";
import { useTheme } from "~/theme";
import { getMapColors } from "~/theme/mapColors";

/** The attribution that the coastline's licence requires, in the map's bottom right corner. */
export default function MapCredit() {
  const { t } = useTranslation();
  const { label } = getMapColors(useTheme().dark);
  return (
    <Text
      aria-hidden
      variant="secondary"
      color={label}
      allowFontScaling={false}
      style={styles.credit}
      testID="map-credit"
    >
      {t("map.credit")}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    right: 8,
    bottom: 1,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: "none",
  },
});
