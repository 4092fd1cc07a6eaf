import { isUpcoming } from "@vardkase/domain/feedItem.js";
import { isPoliceSummary } from "@vardkase/domain/police.js";
import { DAY_MS } from "@vardkase/domain/time.js";

/** The keys of the preference `mapLayers`, in the order of their chips. */
export const LAYERS = [
  { name: "fireRisk", icon: "fire", datasetNames: ["fire-risk"] },
  { name: "warnings", icon: "alert", datasetNames: ["vma", "weather"] },
  { name: "traffic", icon: "car", datasetNames: ["traffic"] },
  { name: "police", icon: "police-badge", datasetNames: ["police"] },
  { name: "shelters", icon: "shield-home", datasetNames: ["shelters"] },
];

/** Returns the name of the layer that shows the dataset `datasetName`, or undefined for news. */
export function getLayerName(datasetName) {
  return LAYERS.find(({ datasetNames }) => datasetNames.includes(datasetName))
    ?.name;
}

/** Returns the datasets of the layers that are on in `mapLayers`, the warnings first. */
export function getLayerDatasetNames(mapLayers) {
  const [fireRisk, ...otherLayers] = LAYERS;
  return [...otherLayers, fireRisk]
    .filter(({ name }) => mapLayers[name])
    .flatMap(({ datasetNames }) => datasetNames);
}

/** Returns whether the unexpired `item` belongs on a map of what is going on at `now`. */
export function isOngoing(item, now) {
  if (item.source === "traffic") return !isUpcoming(item, now);
  if (item.source === "police")
    return !isPoliceSummary(item) && now - Date.parse(item.updatedAt) < DAY_MS;
  return item.endedAt === null;
}
