import { useIsFocused } from "@react-navigation/native";
import { useAppStore } from "~/hooks/useAppStore";
import { usePrecisePosition } from "~/hooks/usePrecisePosition";

const CURRENT_STATUSES = ["locating", "found", "outside"];

/** Returns the position to draw: null if it may be outdated, and on a hidden map, which need not redraw. */
export function useVisiblePosition() {
  const position = usePrecisePosition();
  const isFocused = useIsFocused();
  const isCurrent = useAppStore("location", ({ status }) =>
    CURRENT_STATUSES.includes(status),
  );
  return isFocused && isCurrent ? position : null;
}
