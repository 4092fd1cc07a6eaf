import { useCallback } from "react";
import { useAppStore } from "~/hooks/useAppStore";

/** Returns the remembered layer toggles and `setLayer(name, isOn)`. */
export function useLayers() {
  const layers = useAppStore("preferences", (state) => state.mapLayers);
  const update = useAppStore("preferences", (state) => state.update);
  const setLayer = useCallback(
    (name, isOn) =>
      update(({ mapLayers }) => ({
        mapLayers: { ...mapLayers, [name]: isOn },
      })),
    [update],
  );
  return { layers, setLayer };
}
