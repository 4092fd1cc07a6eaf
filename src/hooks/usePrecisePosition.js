import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/** Returns the last position, or null, and follows it precisely while the screen has focus. */
export function usePrecisePosition() {
  const { location } = useRuntime();
  const isFocused = useIsFocused();
  const isAllowed = useAppStore(
    "location",
    ({ status }) => !["idle", "denied", "off"].includes(status),
  );

  useEffect(
    () => (isFocused && isAllowed ? location.followPrecisely() : undefined),
    [location, isFocused, isAllowed],
  );

  return useAppStore("location", (state) => state.position);
}
