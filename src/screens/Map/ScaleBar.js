import { StyleSheet, View } from "react-native";
import Text from "~/components/Text";
import { getMetersPerDp } from "~/map/viewport";
import { SCREEN_PADDING, useTheme } from "~/theme";
import { getMapColors, withOpacity } from "~/theme/mapColors";

const MAX_WIDTH = 80;

/** Returns the largest of 1, 2 and 5 times a power of ten that is at most `maxMeters`. */
function getRoundDistance(maxMeters) {
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  return [5, 2, 1].find((step) => step * magnitude <= maxMeters) * magnitude;
}

export default function ScaleBar({ viewport }) {
  const { label: color, labelHalo } = getMapColors(useTheme().dark);
  const metersPerDp = getMetersPerDp(viewport);
  const meters = getRoundDistance(MAX_WIDTH * metersPerDp);

  return (
    <View
      aria-hidden
      style={[styles.scale, { backgroundColor: withOpacity(labelHalo, 0.85) }]}
      testID="map-scale"
    >
      <View
        style={[
          styles.bar,
          { width: meters / metersPerDp, borderColor: color },
        ]}
      />
      <Text
        variant="badge"
        weight="semibold"
        color={color}
        allowFontScaling={false}
      >
        {meters < 1000 ? `${meters} m` : `${meters / 1000} km`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: "absolute",
    left: SCREEN_PADDING,
    bottom: 8,
    paddingHorizontal: 8,
    borderRadius: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    pointerEvents: "none",
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
