import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the padding that keeps content clear of a notch or a navigation bar in landscape. */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
