import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

/** Subscribes to a slice of the store `storeName` in src/stores/. */
export function useAppStore(storeName, selector) {
  return useStore(useRuntime().stores[storeName], selector);
}
