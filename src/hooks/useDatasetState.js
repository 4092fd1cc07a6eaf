import { useAppStore } from "./useAppStore";

/**
 * Returns what a card or list over the datasets `names` shows when it has no rows:
 * "ready" (the data is current, so it is empty), "loading", "offline", "relay" (unreachable),
 * "source" (the authority fails) or "notConfigured".
 */
export function useDatasetState(names) {
  const isOnline = useAppStore("device", (state) => state.isOnline);

  return useAppStore("datasets", (state) => {
    if (!isOnline) return "offline";
    const datasets = names.map((name) => state[name]);
    const failure = ["relay", "source", "notConfigured"].find((candidate) =>
      datasets.some((dataset) => dataset.failure === candidate),
    );
    if (failure) return failure;
    return datasets.every((dataset) => dataset.isSettled) ? "ready" : "loading";
  });
}
