import { getMapColors } from "~/theme/mapColors";

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

// Google's own icons could be mistaken for the pins.
const HIDDEN_ICON_RULES = ["poi", "transit"].map((featureType) => ({
  featureType,
  elementType: "labels.icon",
  stylers: [{ visibility: "off" }],
}));

const dark = getMapColors(true);

export const LIGHT_MAP_STYLE = HIDDEN_ICON_RULES;

export const DARK_MAP_STYLE = [
  createColorRule("all", "geometry", dark.land),
  createColorRule("all", "labels.text.fill", dark.label),
  createColorRule("all", "labels.text.stroke", dark.labelHalo),
  createColorRule("administrative", "geometry.stroke", dark.countyLine),
  createColorRule(
    "landscape.man_made",
    "geometry.stroke",
    dark.municipalityLine,
  ),
  createColorRule("road", "geometry.fill", dark.municipalityLine),
  createColorRule("road", "geometry.stroke", dark.abroad),
  createColorRule("road.highway", "geometry.fill", dark.countyLine),
  createColorRule("transit.line", "geometry", dark.municipalityLine),
  createColorRule("water", "geometry", dark.sea),
  ...HIDDEN_ICON_RULES,
];
