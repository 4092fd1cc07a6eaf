import { useAppStore } from "./useAppStore";

/** Returns when the relay last read the first of the datasets `names` that has data, or null. */
export function useUpdatedAt(names) {
  return useAppStore(
    "datasets",
    (state) => names.map((name) => state[name].fetchedAt).find(Boolean) ?? null,
  );
}
