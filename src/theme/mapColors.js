import { LEVEL_STYLES } from "./colors.js";

const LIGHT_MAP_COLORS = {
  sea: "#c6def3",
  land: "#dfe8dc",
  abroad: "#eef0ea",
  outline: "rgba(24, 78, 130, 0.35)",
  countyLine: "#8da08f",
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
  areaOpacities: { vma: 0.5, red: 0.38, orange: 0.34, yellow: 0.3, none: 0.14 },
  shadingOpacity: 0.9,
  noForecastOpacity: 0.6,
};

const DARK_MAP_COLORS = {
  sea: "#0a1a30",
  land: "#273644",
  abroad: "#1a242f",
  outline: "rgba(165, 200, 235, 0.4)",
  countyLine: "#5b6f86",
  municipalityLine: "#3a4a5c",
  gridLine: "rgba(233, 240, 248, 0.06)",
  label: "#d3deec",
  labelHalo: "#141d28",
  areaStrokes: {
    vma: "#ff4d5e",
    red: "#ff8787",
    orange: "#ff922b",
    yellow: "#ffd43b",
    none: "#74c0fc",
  },
  areaOpacities: {
    vma: 0.45,
    red: 0.3,
    orange: 0.24,
    yellow: 0.16,
    none: 0.12,
  },
  shadingOpacity: 0.75,
  noForecastOpacity: 0.15,
};

// Pins are the same in both themes: their white ring separates them from any base map.
export const PIN_COLORS = {
  warnings: LEVEL_STYLES.vma.fill,
  traffic: "#343a40",
  police: "#364fc7",
  shelters: "#087f5b",
  position: "#1971c2",
  selection: "#339af0",
  content: "#ffffff",
};

// At a high zoom one area covers the whole view.
const CLOSE_UP_OPACITY_RATIO = 0.24;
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
  { shading, isCloseUp },
  isDark,
) {
  const { areaStrokes, areaOpacities } = getMapColors(isDark);
  const stroke = areaStrokes[level];
  if (isLine) return { fill: TRANSPARENT, stroke, strokeWidth: 5 };
  if (shading.length > 0)
    return { fill: TRANSPARENT, stroke, strokeWidth: 2.5 };

  // The dark reds lack contrast on a dark map.
  const color = isDark ? stroke : (LEVEL_STYLES[level]?.fill ?? stroke);
  const opacity =
    areaOpacities[level] * (isCloseUp ? CLOSE_UP_OPACITY_RATIO : 1);
  return {
    fill: withOpacity(color, opacity),
    stroke,
    strokeWidth: isApproximate ? 0 : 2,
  };
}

/** Returns the opacity of the fire risk `index`. No forecast (null) is more transparent. */
export function getShadingOpacity(index, { isDark, isCloseUp }) {
  const { shadingOpacity, noForecastOpacity } = getMapColors(isDark);
  const opacity = index === null ? noForecastOpacity : shadingOpacity;
  return opacity * (isCloseUp ? CLOSE_UP_OPACITY_RATIO : 1);
}
