import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 290;

/** Returns whether the text is so large for the window that side-by-side content should stack. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
