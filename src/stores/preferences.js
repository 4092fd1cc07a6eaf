import { DEFAULT_TRAFFIC_RADIUS_KM } from "@vardkase/domain/traffic.js";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";

const DEFAULT_PREFERENCES = {
  // "county" or "country"
  feedScope: "county",
  // null means the whole country
  trafficRadiusKm: DEFAULT_TRAFFIC_RADIUS_KM,
  mapLayers: {
    fireRisk: false,
    warnings: true,
    traffic: true,
    police: true,
    shelters: true,
  },
};

/** The choices that screens remember. */
export function createPreferencesStore(persistOptions) {
  return createStore(
    persist((set) => ({ ...DEFAULT_PREFERENCES, update: set }), {
      ...persistOptions,
      name: "preferences",
      version: 1,
    }),
  );
}
