import { createStore } from "zustand";
import { persist } from "zustand/middleware";

const DEFAULT_SETTINGS = {
  onboarded: false,
  municipalityMode: "location",
  fixedMunicipalityCode: null,
  additionalMunicipalityCodes: [],
  subVma: true,
  subWeatherMinLevel: "orange",
  subFireBan: false,
  theme: "system",
  language: "system",
};

export function createSettingsStore(persistOptions) {
  return createStore(
    persist((set) => ({ ...DEFAULT_SETTINGS, update: set }), {
      ...persistOptions,
      name: "settings",
      version: 1,
    }),
  );
}
