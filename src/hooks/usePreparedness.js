import { useAppStore } from "./useAppStore";

/** Returns the state and actions of stores/preparedness.js. */
export function usePreparedness() {
  return useAppStore("preparedness", (state) => state);
}
