import { useAppStore } from "./useAppStore";

export function useReducedMotion() {
  return useAppStore("device", (state) => state.isMotionReduced);
}
