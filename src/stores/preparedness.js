import { createStore } from "zustand";
import { persist } from "zustand/middleware";

export function createPreparednessStore(persistOptions) {
  return createStore(
    persist(() => ({ progress: {} }), {
      ...persistOptions,
      name: "preparedness",
      version: 1,
    }),
  );
}
