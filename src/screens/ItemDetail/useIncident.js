import { useState } from "react";
import { useDatasetItems } from "~/hooks/useDataset";

/**
 * Returns the current revision of an incident. If it leaves the data while the screen is open,
 * returns its last revision with `isRemoved`, so that the text stays on screen.
 */
export function useIncident(incidentId) {
  const itemLists = [
    useDatasetItems("vma"),
    useDatasetItems("weather"),
    useDatasetItems("news"),
    useDatasetItems("traffic"),
    useDatasetItems("police"),
    useDatasetItems("fire-risk"),
  ];
  const currentItem =
    itemLists.flat().find((item) => item.incidentId === incidentId) ?? null;
  const [lastItem, setLastItem] = useState(currentItem);
  if (currentItem !== null && currentItem !== lastItem)
    setLastItem(currentItem);

  return {
    item: currentItem ?? lastItem,
    isRemoved: currentItem === null && lastItem !== null,
  };
}
