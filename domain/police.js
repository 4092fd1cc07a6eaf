/** Returns whether a police item summarises a night, day or weekend in a county rather than reports one event. */
export function isPoliceSummary(item) {
  return item.eventType?.startsWith("Sammanfattning") ?? false;
}
