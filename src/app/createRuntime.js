import { createDatasetSync } from "~/datasets/datasetSync";
import { createDirectVmaReader } from "~/datasets/directVmaReader";
import { createI18n } from "~/i18n";
import { createLocationTracker } from "~/location/locationTracker";
import { followDeepLinks } from "~/navigation/deepLinks";
import { createNotificationRuntime } from "~/notifications";
import { createStores, hydrateStores } from "~/stores";
import { runClock } from "./runClock";
import { trackDevice } from "./trackDevice";

/**
 * Wires the stores and everything that runs outside React to `services`,
 * which docs/architecture.md lists. `ready` resolves when the stored state
 * and the cached warnings are loaded.
 */
export function createRuntime(services) {
  const stores = createStores(services);
  const i18n = createI18n(stores);
  const datasets = createDatasetSync({ services, stores });
  const directVmaReader = createDirectVmaReader({ services, stores });
  const location = createLocationTracker({ services, stores });
  const ready = Promise.all([
    hydrateStores(stores),
    datasets.restoreWarnings(),
  ]);
  const notifications = createNotificationRuntime({
    services,
    stores,
    i18n,
    datasets,
    ready,
  });
  let stopFunctions = [];

  async function start() {
    await ready;
    stopFunctions = [
      trackDevice({ services, stores }),
      runClock(stores),
      datasets.start(),
      directVmaReader.start(),
      location.start(),
      notifications.start(),
      followDeepLinks({ services, stores }),
    ];
  }

  function stop() {
    stopFunctions.forEach((stopFunction) => stopFunction());
    stopFunctions = [];
  }

  return {
    services,
    stores,
    i18n,
    datasets,
    location,
    notifications,
    ready,
    start,
    stop,
  };
}
