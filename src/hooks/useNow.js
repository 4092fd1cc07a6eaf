import { MINUTE_MS } from "@vardkase/domain/time.js";
import { useAppStore } from "./useAppStore";

/** Returns the current time, truncated to the minute so that lists recompute once a minute. */
export function useNow() {
  return useAppStore("clock", ({ now }) => now - (now % MINUTE_MS));
}
