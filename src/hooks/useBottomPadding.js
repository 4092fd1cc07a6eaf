import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "~/theme";

/** Returns the padding that keeps the end of a scrolling screen clear of the home indicator. */
export function useBottomPadding() {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return SCREEN_PADDING + (isAboveTabBar ? 0 : bottom);
}
