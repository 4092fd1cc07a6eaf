const ICON_BY_KIND = {
  vma: "bullhorn",
  news: "newspaper-variant-outline",
  accident: "car-emergency",
  roadwork: "traffic-cone",
  closure: "minus-circle-outline",
  disruption: "car-outline",
  police: "police-badge-outline",
  burnBan: "fire-off",
};

// Matched against SMHI's event code, which is an open set. The first match wins.
const WEATHER_ICON_RULES = [
  [/SNOW/, "weather-snowy-heavy"],
  [/ICE|COOLING/, "snowflake-alert"],
  [/WIND|GALE|STORM|HURRICANE/, "weather-windy"],
  [/RAIN|CLOUDBURST/, "weather-pouring"],
  [/THUNDER/, "weather-lightning"],
  [/FIRE/, "fire"],
  [/TEMPERATURE/, "thermometer-high"],
  [/SHORTAGE/, "water-off-outline"],
  [/FLOOD|FLOW|SEA/, "waves"],
];

const DATASET_BY_SOURCE = {
  weather: "weather",
  traffic: "traffic",
  police: "police",
  fire: "fire-risk",
};

export function getItemIcon(item) {
  if (item.kind !== "warning")
    return ICON_BY_KIND[item.kind] ?? "information-outline";
  const rule = WEATHER_ICON_RULES.find(([pattern]) =>
    pattern.test(item.eventType),
  );
  return rule?.[1] ?? "weather-cloudy-alert";
}

export function getItemDatasetName(item) {
  return (
    DATASET_BY_SOURCE[item.source] ?? (item.kind === "vma" ? "vma" : "news")
  );
}

/** Returns the name of the authority that published `item`. */
export function getItemSourceName(item, t) {
  if (item.kind === "burnBan") return t("common.source.burnBan");
  if (item.publisher === "krisinformation") return t("common.source.news");
  return t(`common.source.${getItemDatasetName(item)}`);
}

/** Returns whether `item` is one of SMHI's messages, which rank below a yellow warning. */
export function isWeatherMessage(item) {
  return item.kind === "warning" && item.level === "none";
}
