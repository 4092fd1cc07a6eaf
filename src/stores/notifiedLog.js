import { createStore } from "zustand";
import { persist } from "zustand/middleware";

// A log that could not be read at start is read later, when the store may hold newer entries.
function mergeLogs(stored, current) {
  const currentIds = new Set(current.entries.map((entry) => entry.incidentId));
  const storedEntries = (stored?.entries ?? [])
    .filter(({ itemId }) =>
      current.entries.every((entry) => entry.itemId !== itemId),
    )
    .map((entry) => ({
      ...entry,
      isDisplayed: entry.isDisplayed && !currentIds.has(entry.incidentId),
    }));
  return {
    ...current,
    ...stored,
    entries: [...storedEntries, ...current.entries],
  };
}

/**
 * `entries` is described in domain/notifications/notifiedLog.js. `isServiceReminderSent` is true
 * from the request to open the app until the Android service runs again.
 */
export function createNotifiedLogStore(persistOptions) {
  return createStore(
    persist(() => ({ entries: [], isServiceReminderSent: false }), {
      ...persistOptions,
      name: "notifiedLog",
      version: 1,
      merge: mergeLogs,
    }),
  );
}
