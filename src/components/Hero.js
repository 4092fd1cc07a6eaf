import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createThemedStyles, SCREEN_PADDING, useTheme } from "~/theme";

// Fills the gap that iOS opens above the content when it is pulled down.
const OVERSCROLL_HEIGHT = 600;

/** Continues the header colour behind `children` and ends it with a wave. */
export default function Hero({ children, hasWave = true, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.hero, !hasWave && styles.straightEdge]}>
      <View style={styles.overscroll} />
      <View style={[styles.content, style]}>{children}</View>
      {hasWave && (
        <Svg
          aria-hidden
          width="100%"
          height={32}
          viewBox="0 0 390 32"
          preserveAspectRatio="none"
          style={styles.wave}
        >
          <Path
            fill={colors.headerTrack}
            d="M0 14C40 0 80 4 130 14s90 6 140-4 90-2 120 6v16H0z"
          />
          <Path
            fill={colors.background}
            d="M0 26c50-8 100-9 160-3s150 2 230-2v11H0z"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { backgroundColor: colors.header },
  straightEdge: { paddingBottom: 4, marginBottom: 12 },
  overscroll: {
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  content: { paddingHorizontal: SCREEN_PADDING },
  // The overlap hides a seam at fractional pixel positions.
  wave: { marginBottom: -1 },
}));
