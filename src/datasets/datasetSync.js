import { runInForeground } from "~/lib/runInForeground";
import { createDatasetLoader } from "./datasetLoader";
import { DATASET_NAMES, DATASETS, WARNING_DATASET_NAMES } from "./definitions";
import { pollDatasets } from "./pollDatasets";

/** The actions on datasets that the rest of the app uses. */
export function createDatasetSync({ services, stores }) {
  const loaders = Object.fromEntries(
    DATASET_NAMES.map((name) => [
      name,
      createDatasetLoader({ services, stores }, name),
    ]),
  );

  const restore = (names) =>
    Promise.all(names.map((name) => loaders[name].restore()));
  const refresh = (names) =>
    Promise.all(names.map((name) => loaders[name].refresh()));

  /** Applies a push snapshot to its topic's dataset. Rejects if it is malformed. */
  async function applySnapshot(snapshot) {
    const name = DATASET_NAMES.find(
      (key) => DATASETS[key].topic === snapshot.topic,
    );
    if (!name) return;
    const hasChanged = await loaders[name].applySnapshot(snapshot);
    // A VMA snapshot is the whole dataset. The others lack geometry and items that cannot notify.
    if (hasChanged && name !== "vma" && stores.device.getState().isForeground) {
      loaders[name].refresh();
    }
  }

  return {
    refresh,
    applySnapshot,
    loadPayload: (name) => loaders[name].loadPayload(),
    restoreWarnings: () => restore(WARNING_DATASET_NAMES),
    restoreAll: () => restore(DATASET_NAMES),
    start: () =>
      runInForeground(stores, () => pollDatasets({ stores, loaders })),
  };
}
