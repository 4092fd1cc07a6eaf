import { useEffect } from "react";
import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/**
 * Returns the shelter register, or null until it has been downloaded or read from its file.
 * The file is read only once a mounted component has `isEnabled`.
 */
export function useShelterRegister({ isEnabled = true } = {}) {
  const { datasets } = useRuntime();

  useEffect(() => {
    if (isEnabled) datasets.loadPayload("shelters");
  }, [datasets, isEnabled]);

  return useAppStore("datasets", (state) => state.shelters.payload);
}
