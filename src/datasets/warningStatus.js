import {
  appliesToMunicipality,
  compareByLevel,
  isActiveWarning,
} from "@vardkase/domain/feedItem.js";

function selectActiveWarnings(items, municipalityCode, now) {
  return items
    .filter(
      (item) =>
        isActiveWarning(item, now) &&
        appliesToMunicipality(item, municipalityCode),
    )
    .sort(compareByLevel);
}

/**
 * Answers "is there a warning here?". `state` is "vma", "weather", "none", "loading" or "unknown".
 * "none" is a claim, made only when the municipality is known and `freshness` is "fresh".
 * Known warnings are returned whatever the age of the data.
 */
export function getWarningStatus({
  vmaItems,
  weatherItems,
  municipalityCode,
  freshness,
  now,
}) {
  const vmas = selectActiveWarnings(vmaItems, municipalityCode, now);
  const weatherWarnings = selectActiveWarnings(
    weatherItems,
    municipalityCode,
    now,
  );

  function getState() {
    if (vmas.length > 0) return "vma";
    if (weatherWarnings.length > 0) return "weather";
    if (municipalityCode === null) return "unknown";
    return freshness === "fresh" ? "none" : freshness;
  }

  return { state: getState(), freshness, vmas, weatherWarnings };
}
