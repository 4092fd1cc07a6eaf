import { useIsFocused } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useLiveRegion } from "~/hooks/useLiveRegion";
import { useTheme } from "~/theme";
import { FLOATING_STYLE } from "./floatingStyle";

// A pill grows less than a sheet, where the same facts are, so that some map is left.
const MAX_FONT_SCALE = 1.3;

/** A short line over the map, and a button if it has `onPress`. Colours are theme names or values. */
export default function Pill({
  icon,
  label,
  fill = "surface",
  color = "onSurface",
  hint,
  onPress,
}) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  useLiveRegion(isFocused && !onPress && label);
  const content = (
    <View
      style={[styles.pill, { backgroundColor: colors[fill] ?? fill }]}
      testID="map-pill"
    >
      <Icon name={icon} size={15} color={color} />
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {onPress && <Icon name="chevron-right" size={16} color={color} />}
    </View>
  );

  return onPress ? (
    <Pressable
      accessibilityRole="button"
      accessibilityHint={hint}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={onPress}
    >
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      accessibilityRole="alert"
      aria-live="polite"
      style={styles.status}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_STYLE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
  // The padding extends the touch target to 48 dp.
  target: { maxWidth: "100%", paddingVertical: 8, marginVertical: -8 },
  status: { maxWidth: "100%" },
  pressed: { opacity: 0.7 },
});
