import { createStore } from "zustand";
import { persist } from "zustand/middleware";

/**
 * `position` is `{ lat, lon, accuracy, at }` (metres, epoch milliseconds) and never leaves the device.
 * `status` is "idle", "locating", "found", "outside" (Sweden), "denied", "off" or "timeout".
 */
export function createLocationStore(persistOptions) {
  return createStore(
    persist(
      () => ({ status: "idle", position: null, municipalityCode: null }),
      {
        ...persistOptions,
        name: "location",
        version: 1,
        partialize: ({ position, municipalityCode }) => ({
          position,
          municipalityCode,
        }),
      },
    ),
  );
}

/** Returns the code of the municipality that Home and notifications are about, or null. */
export function getActiveMunicipalityCode(settings, location) {
  const locatedCode =
    settings.municipalityMode === "location" ? location.municipalityCode : null;
  return locatedCode ?? settings.fixedMunicipalityCode;
}
