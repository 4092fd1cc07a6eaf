// Each `key` has a title and a text under settings.about in the catalogues.

export const SOURCES = [
  {
    key: "crisis",
    icon: "bullhorn-outline",
    url: "https://www.krisinformation.se",
  },
  { key: "weather", icon: "weather-windy", url: "https://www.smhi.se" },
  { key: "shelters", icon: "shield-home-outline", url: "https://www.mcf.se" },
  { key: "traffic", icon: "car-outline", url: "https://www.trafikverket.se" },
  { key: "police", icon: "police-badge-outline", url: "https://polisen.se" },
];

/** A credit with a `boundarySource` applies only to a build with those boundaries. */
const CREDITS = [
  { key: "scb", url: "https://www.scb.se", boundarySource: "official" },
  {
    key: "geoNames",
    url: "https://www.geonames.org",
  },
  { key: "naturalEarth", url: "https://www.naturalearthdata.com" },
  { key: "openStreetMap", url: "https://www.openstreetmap.org/copyright" },
  { key: "ccBy", url: "https://creativecommons.org/licenses/by/4.0/" },
  { key: "font", url: "https://github.com/googlefonts/opensans" },
  { key: "icons", url: "https://pictogrammers.com/library/mdi/" },
];

export function getCredits(boundarySource) {
  return CREDITS.filter(
    (credit) => (credit.boundarySource ?? boundarySource) === boundarySource,
  );
}
