// Sizes are diameters in dp. `npm run build:pins` renders the bitmaps from this module.
export const PIN_SIZE = 32;
export const CLUSTER_SIZE = 38;
export const POSITION_SIZE = 18;
export const HALO_SIZE = 48;

/** The icon of each pin type. A type is a FeedItem's `kind`, or "shelter". */
export const PIN_TYPES = {
  vma: { layer: "warnings", icon: "bullhorn" },
  accident: { layer: "traffic", icon: "car-emergency" },
  roadwork: { layer: "traffic", icon: "traffic-cone" },
  closure: { layer: "traffic", icon: "minus-circle" },
  disruption: { layer: "traffic", icon: "car" },
  police: { layer: "police", icon: "police-badge" },
  shelter: { layer: "shelters", icon: "shield-home" },
};

/** The pin type that represents each point layer, as in its clusters. */
export const PIN_TYPE_BY_LAYER = {
  traffic: "disruption",
  police: "police",
  shelters: "shelter",
};

/** The counts that have a cluster bitmap. From 10 up, a bitmap means "this many or more". */
export const BITMAP_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 50, 100, 1000];

/** Returns the name of the bitmap in src/assets/pins/ that draws `marker`. */
export function getBitmapName({ layer, type, count }) {
  if (count === 1) return type;
  return `${layer}_${BITMAP_COUNTS.findLast((minCount) => minCount <= count)}`;
}

/** Abbreviates `count` to at most three characters: "412", "6k". */
export function formatClusterCount(count) {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}
