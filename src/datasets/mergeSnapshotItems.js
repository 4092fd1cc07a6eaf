function isSentOnWeatherTopic(item) {
  return item.level !== "none" && (item.isNationwide || item.areas.length > 0);
}

/**
 * Returns a dataset's items after a push snapshot. A snapshot has no geometry, and the weather
 * topic omits items that cannot notify, so both are retained from `cachedItems`.
 */
export function mergeSnapshotItems(topic, cachedItems, snapshotItems) {
  const geometryByIncidentId = new Map(
    cachedItems.map((item) => [item.incidentId, item.geometry]),
  );
  const pushedIncidentIds = new Set(
    snapshotItems.map((item) => item.incidentId),
  );
  const retainedItems = cachedItems.filter(
    (item) =>
      topic === "weather" &&
      !isSentOnWeatherTopic(item) &&
      !pushedIncidentIds.has(item.incidentId),
  );
  const pushedItems = snapshotItems.map((item) => ({
    ...item,
    geometry: geometryByIncidentId.get(item.incidentId) ?? null,
  }));
  return [...pushedItems, ...retainedItems];
}
