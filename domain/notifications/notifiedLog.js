// The NotifiedLog is an array of entries:
// - `itemId`, `incidentId`, `kind`, `level`: the item that notified
// - `notifiedAt`: ISO time
// - `isDisplayed`: false once the app has replaced or dismissed the notification
// - `missingSince`: ISO time since which the relay has not listed the incident, or null
import { DAY_MS } from "../time.js";

// An incident can leave its source and return. A VMA lasts at most 7 days.
const RETENTION_MS = 14 * DAY_MS;

export function markDismissed(entries, incidentId) {
  return entries.map((entry) =>
    entry.incidentId === incidentId ? { ...entry, isDisplayed: false } : entry,
  );
}

/** Logs `item`, whose notification replaces any earlier one of its incident. */
export function addEntry(entries, item, now) {
  const entry = {
    itemId: item.id,
    incidentId: item.incidentId,
    kind: item.kind,
    level: item.level,
    notifiedAt: new Date(now).toISOString(),
    isDisplayed: true,
    missingSince: null,
  };
  return [...markDismissed(entries, item.incidentId), entry];
}

/**
 * Removes the entries of `kind` whose incident has been missing from `items`, the current items
 * of that kind, for RETENTION_MS. An entry's own age is irrelevant: a warning can last for months.
 */
export function pruneEntries(entries, { kind, items, now }) {
  const listedIds = new Set(items.map((item) => item.incidentId));
  return entries.flatMap((entry) => {
    if (entry.kind !== kind) return entry;
    if (listedIds.has(entry.incidentId))
      return { ...entry, missingSince: null };
    const missingSince = entry.missingSince ?? new Date(now).toISOString();
    return now - Date.parse(missingSince) > RETENTION_MS
      ? []
      : { ...entry, missingSince };
  });
}
