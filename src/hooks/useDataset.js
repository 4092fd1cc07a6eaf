import { isExpired } from "@vardkase/domain/feedItem.js";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getVmaItems } from "~/datasets/vmaItems";
import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";

/** Returns the dataset `name`; EMPTY_DATASET in stores/datasets.js describes its fields. */
export function useDataset(name) {
  return useAppStore("datasets", (state) => state[name]);
}

/** Returns the unexpired FeedItems of the dataset `name`. */
export function useDatasetItems(name) {
  const now = useNow();
  // Only the VMA list depends on the times, so a mere refresh leaves long lists memoised.
  const source = useAppStore(
    "datasets",
    useShallow(({ [name]: dataset, directVmaFeed }) =>
      name === "vma"
        ? { dataset, directVmaFeed }
        : { payload: dataset.payload },
    ),
  );

  return useMemo(() => {
    const items = source.dataset
      ? getVmaItems(source.dataset, source.directVmaFeed)
      : (source.payload?.items ?? []);
    return items.filter((item) => !isExpired(item, now));
  }, [source, now]);
}
