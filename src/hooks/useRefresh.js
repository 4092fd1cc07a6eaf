import { useState } from "react";
import { useRuntime } from "./useRuntime";

/** Returns `refresh()`, which requests the datasets `names` now, and whether it is running. */
export function useRefresh(names) {
  const { datasets } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await datasets.refresh(names);
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
