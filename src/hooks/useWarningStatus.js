import { WARNING_DATASET_NAMES } from "~/datasets/definitions";
import { isDatasetFresh } from "~/datasets/freshness";
import { getWarningStatus } from "~/datasets/warningStatus";
import { useAppStore } from "./useAppStore";
import { useDataset, useDatasetItems } from "./useDataset";
import { useDatasetState } from "./useDatasetState";
import { useNow } from "./useNow";

/** Returns "fresh" if the warning data is recent enough to say "no warnings", otherwise "loading" or "unknown". */
export function useWarningFreshness() {
  const vma = useDataset("vma");
  const weather = useDataset("weather");
  const isLoading = useDatasetState(WARNING_DATASET_NAMES) === "loading";
  const isFresh = useAppStore(
    "clock",
    ({ deviceNow }) =>
      isDatasetFresh("vma", vma, deviceNow) &&
      isDatasetFresh("weather", weather, deviceNow),
  );
  if (isFresh) return "fresh";
  return isLoading ? "loading" : "unknown";
}

/** Returns the result of getWarningStatus for `municipalityCode`, which may be null. */
export function useWarningStatus(municipalityCode) {
  return getWarningStatus({
    vmaItems: useDatasetItems("vma"),
    weatherItems: useDatasetItems("weather"),
    municipalityCode,
    freshness: useWarningFreshness(),
    now: useNow(),
  });
}
