import {
  Text as NativeText,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import { FONT_FAMILIES, TEXT_VARIANTS, useTheme } from "~/theme";

const MUTED_VARIANTS = ["note", "secondary"];

// As Android 14 does, large text grows less than small text, so that its words still fit a line.
const MAX_SCALE_BY_VARIANT = { display: 1.3, status: 1.4, title: 1.6 };

/** `variant` is a key of TEXT_VARIANTS, `weight` of FONT_FAMILIES, and `color` a theme colour's name or a colour value. */
export default function Text({
  variant = "body",
  weight,
  color,
  isHeading,
  maxFontSizeMultiplier = MAX_SCALE_BY_VARIANT[variant],
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const defaultColor = MUTED_VARIANTS.includes(variant)
    ? "onSurfaceVariant"
    : "onSurface";
  // Android caps the font size but not the line height, so there the font's own is used.
  const isCappedOnAndroid =
    Platform.OS === "android" && fontScale > maxFontSizeMultiplier;

  return (
    <NativeText
      accessibilityRole={isHeading ? "header" : undefined}
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? defaultColor] ?? color },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
        isCappedOnAndroid && styles.naturalLineHeight,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  naturalLineHeight: { lineHeight: undefined },
});
