import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { AccessibilityInfo, Appearance } from "react-native";

// The splash screen stays until the stored theme is known, so a dark start has no light frame.
SplashScreen.preventAutoHideAsync();

export const appearance = {
  /** Applies `theme` ("system", "light" or "dark") to native views such as the keyboard. */
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color),
  /** Calls `handler(isMotionReduced)` with the current setting and on each change. */
  subscribeReducedMotion(handler) {
    AccessibilityInfo.isReduceMotionEnabled().then(handler);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      handler,
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
