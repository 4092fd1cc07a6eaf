import { createStore } from "zustand";

export function createDeviceStore(services) {
  return createStore(() => ({
    isOnline: true,
    isForeground: false,
    languageCodes: services.locale.getLanguageCodes(),
    isMotionReduced: false,
    hasSaveError: false,
  }));
}
