import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import SvgMap from "~/containers/Map/SvgMap";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/** Returns the platform's renderer, or the SVG one if there is none or it did not load in time. */
export function useRenderer() {
  const { Renderer: PlatformRenderer } = useRuntime().services.map;
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const isForeground = useAppStore("device", (state) => state.isForeground);
  const isFocused = useIsFocused();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const onLoadTimeout = useCallback(() => setHasTimedOut(true), []);

  useEffect(() => {
    if (isOnline) setHasTimedOut(false);
  }, [isOnline]);

  const Renderer = (!hasTimedOut && PlatformRenderer) || SvgMap;
  return {
    Renderer,
    rendererProps: { isVisible: isFocused && isForeground, onLoadTimeout },
    isSimplified: Renderer === SvgMap,
    retryLoad: hasTimedOut ? () => setHasTimedOut(false) : null,
  };
}
