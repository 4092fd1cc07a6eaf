import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Text from "~/components/Text";
import { useTheme } from "~/theme";
import { getMapColors, withOpacity } from "~/theme/mapColors";

/** The attribution that the coastline's licence requires, in the map's bottom right corner. */
export default function MapCredit() {
  const { t } = useTranslation();
  const { label, labelHalo } = getMapColors(useTheme().dark);
  return (
    <Text
      aria-hidden
      variant="secondary"
      color={label}
      allowFontScaling={false}
      style={[styles.credit, { backgroundColor: withOpacity(labelHalo, 0.85) }]}
      testID="map-credit"
    >
      {t("map.credit")}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: 6,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: "none",
  },
});
