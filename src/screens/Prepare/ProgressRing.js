import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import Text from "~/components/Text";
import { useTheme } from "~/theme";

const SIZE = 84;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

/** A round progress bar for a Hero, filled clockwise to `ratio`, from 0 to 1. */
export default function ProgressRing({ ratio, label }) {
  const { colors } = useTheme();
  const percent = Math.round(ratio * 100);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.headerTrack} />
        {ratio > 0 && (
          <Circle
            {...RING}
            stroke={colors.flame}
            strokeLinecap="round"
            strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {/* The ring does not grow with the text, and the fraction beside it says the same. */}
      <Text variant="title" color="onHeader" allowFontScaling={false}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
