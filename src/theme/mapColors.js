import { LEVEL_STYLES } from "./colors.js";

const LIGHT_MAP_COLORS = {
  sea: "#cfe3f3",
  land: "#dfe8dc",
  abroad: "#eef0ea",
  countyLine: "#9fb0a0",
  municipalityLine: "#ffffff",
  gridLine: "rgba(20, 41, 75, 0.06)",
  label: "#34496b",
  labelHalo: "#f4f8f3",
  areaStrokes: {
    vma: "#7a1212",
    red: "#c92a2a",
    orange: "#d9480f",
    yellow: "#a37800",
    none: "#1864ab",
  },
};

const DARK_MAP_COLORS = {
  sea: "#0b1a2b",
  land: "#24323f",
  abroad: "#17212c",
  countyLine: "#5b6f86",
  municipalityLine: "#3a4a5c",
  gridLine: "rgba(233, 240, 248, 0.06)",
  label: "#d3deec",
  labelHalo: "#141d28",
  areaStrokes: {
    vma: "#ffc9c9",
    red: "#ff6b6b",
    orange: "#ff922b",
    yellow: "#ffd43b",
    none: "#74c0fc",
  },
};

// Pins are the same in both themes: their white ring separates them from any base map.
export const PIN_COLORS = {
  traffic: "#343a40",
  police: "#364fc7",
  shelters: "#087f5b",
  position: "#1971c2",
  selection: "#339af0",
  content: "#ffffff",
};

const AREA_OPACITY_BY_LEVEL = {
  vma: 0.5,
  red: 0.4,
  orange: 0.38,
  yellow: 0.36,
  none: 0.16,
};
const TRANSPARENT = "#00000000";

export function getMapColors(isDark) {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

/** Returns the "#rrggbb" colour `color` with `opacity` (0 to 1) as its alpha channel. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, "0")}`;
}

/**
 * Returns `{ fill, stroke, strokeWidth }` for a shape of an area at `level`, where "none" is a message
 * or a road section. Over fire risk shading, which uses the same hues, an area is only an outline.
 */
export function getAreaStyle(
  { level, isLine, isApproximate },
  { isDark, hasShading },
) {
  const stroke = getMapColors(isDark).areaStrokes[level];
  const color = LEVEL_STYLES[level]?.fill ?? stroke;
  if (isLine) return { fill: TRANSPARENT, stroke, strokeWidth: 5 };
  if (hasShading) return { fill: TRANSPARENT, stroke, strokeWidth: 3 };
  const fill = withOpacity(color, AREA_OPACITY_BY_LEVEL[level]);
  return { fill, stroke, strokeWidth: isApproximate ? 0 : 2 };
}

/** Returns the opacity of the fire risk `index` on the SVG map. No forecast (null) is only a veil. */
export function getShadingOpacity(index, isDark) {
  if (!isDark) return 0.9;
  return index === null ? 0.2 : 0.7;
}
