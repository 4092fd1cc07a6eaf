import { createJSONStorage } from "zustand/middleware";
import { createDocumentStorage } from "~/storage/documentStorage";
import { createClockStore } from "./clock";
import { createDatasetsStore } from "./datasets";
import { createDeliveryStore } from "./delivery";
import { createDeviceStore } from "./device";
import { createLocationStore } from "./location";
import { createNavigationStore } from "./navigation";
import { createNotifiedLogStore } from "./notifiedLog";
import { createPreferencesStore } from "./preferences";
import { createPreparednessStore } from "./preparedness";
import { createSettingsStore } from "./settings";

export function createStores(services) {
  const device = createDeviceStore(services);
  const documentStorage = createDocumentStorage(services.storage, (isSaved) =>
    device.setState({ hasSaveError: !isSaved }),
  );
  // A user who frees space does so in another app and comes back.
  device.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground) documentStorage.flush();
  });
  const persistOptions = {
    storage: createJSONStorage(() => documentStorage),
    skipHydration: true,
  };

  return {
    clock: createClockStore(),
    datasets: createDatasetsStore(),
    delivery: createDeliveryStore(),
    device,
    location: createLocationStore(persistOptions),
    navigation: createNavigationStore(),
    notifiedLog: createNotifiedLogStore(persistOptions),
    preferences: createPreferencesStore(persistOptions),
    preparedness: createPreparednessStore(persistOptions),
    settings: createSettingsStore(persistOptions),
  };
}

/** Loads each persisted store that is not loaded yet. One that cannot be read keeps its defaults. */
export function hydrateStores(stores) {
  return Promise.all(
    Object.values(stores)
      .filter((store) => store.persist?.hasHydrated() === false)
      .map((store) => store.persist.rehydrate()),
  );
}
