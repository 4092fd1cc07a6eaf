const STYLE_BY_INDEX = {
  1: { fill: "#a5d8ff", text: "#14294b" },
  2: { fill: "#8ce99a", text: "#14294b" },
  3: { fill: "#ffe066", text: "#14294b" },
  4: { fill: "#ffa94d", text: "#14294b" },
  5: { fill: "#e03131", text: "#ffffff" },
  6: { fill: "#862e9c", text: "#ffffff" },
};

const NO_FORECAST_STYLE = { fill: "#ced4da", text: "#343a40" };

/** Returns `{ fill, text }` for a fire risk index, or grey for null. They are the same in both themes. */
export function getFireRiskColors(index) {
  return STYLE_BY_INDEX[index] ?? NO_FORECAST_STYLE;
}
