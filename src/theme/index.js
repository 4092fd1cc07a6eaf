import { StyleSheet } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONT_FAMILIES } from "./typography";

export { useTheme };
export { LEVEL_STYLES } from "./colors";
export { FONT_FAMILIES, TEXT_VARIANTS } from "./typography";

export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const TOUCH_TARGET = 48;

const fonts = configureFonts({
  config: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: "normal",
    letterSpacing: 0,
  },
});

export const LIGHT_THEME = { ...MD3LightTheme, fonts, colors: LIGHT_COLORS };
export const DARK_THEME = {
  ...MD3DarkTheme,
  mode: "exact",
  fonts,
  colors: DARK_COLORS,
};

/** Returns a hook that gives the styles `getStyles(colors)` for the current theme. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
