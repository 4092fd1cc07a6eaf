import { getBackoffDelayMs } from "@vardkase/domain/backoff.js";
import {
  addEntry,
  markDismissed,
  pruneEntries,
} from "@vardkase/domain/notifications/notifiedLog.js";
import {
  isOutdated,
  KIND_BY_TOPIC,
  selectLatestRevisions,
  shouldNotify,
} from "@vardkase/domain/notifications/rules.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import pLimit from "p-limit";
import { DATASET_NAMES, DATASETS } from "~/datasets/definitions";
import { getCorrectedNow } from "~/stores/datasets";
import { getActiveMunicipalityCode } from "~/stores/location";
import { canShowOnChannel, getItemChannel } from "./channels";
import { createItemNotification } from "./content";
import { watchStores } from "./watchStores";

const PUSHED_DATASET_NAMES = DATASET_NAMES.filter(
  (name) => DATASETS[name].topic,
);

// Data from the cache, or from before the app was suspended, can hold a warning that has ended.
function isCurrent(name, { isConfirmed, receivedAt }) {
  const ageMs = Math.abs(Date.now() - receivedAt);
  return isConfirmed && ageMs <= DATASETS[name].intervalMs + MINUTE_MS;
}

/**
 * Reconciles the phone's notifications with the datasets store. Socket, poll and background
 * task all write to that store, and runs never overlap, so an item notifies once however it came.
 */
export function createNotifier({
  services,
  stores,
  i18n,
  permissions,
  fetchTopics,
}) {
  const enqueue = pLimit(1);
  let failureCount = 0;
  let hasRunFailed = false;
  let retryTimer = null;

  const getEntries = () => stores.notifiedLog.getState().entries;
  // Resolves when the log has been written.
  const saveEntries = (entries) => stores.notifiedLog.setState({ entries });

  function getContext() {
    const settings = stores.settings.getState();
    const codes = [
      getActiveMunicipalityCode(settings, stores.location.getState()),
      ...settings.additionalMunicipalityCodes,
    ];
    return {
      settings,
      municipalityCodes: [...new Set(codes)].filter(Boolean),
      entries: getEntries(),
      now: getCorrectedNow(stores.datasets.getState()),
    };
  }

  // One item's failure must not block the others. What is not logged is retried.
  function recordFailure() {
    hasRunFailed = true;
  }

  // The log is written last: if the process is killed in between, the item repeats and is not missed.
  async function notifyItem(item) {
    await permissions.refresh();
    const context = getContext();
    const canShow = canShowOnChannel(
      stores.delivery.getState(),
      getItemChannel(item),
    );
    if (!canShow) return;
    await services.notifications.show(
      createItemNotification(item, context, i18n),
    );
    await saveEntries(addEntry(getEntries(), item, context.now));
  }

  async function dismissOutdated(kind, items) {
    const context = getContext();
    for (const entry of context.entries) {
      if (entry.kind !== kind || !entry.isDisplayed) continue;
      const item = items.find((other) => other.incidentId === entry.incidentId);
      if (!isOutdated(entry, item, context)) continue;
      await services.notifications.dismiss(entry.incidentId);
      await saveEntries(markDismissed(getEntries(), entry.incidentId));
    }
  }

  async function reconcileDataset(name) {
    const dataset = stores.datasets.getState()[name];
    if (!isCurrent(name, dataset)) return;
    const kind = KIND_BY_TOPIC[DATASETS[name].topic];
    const items = selectLatestRevisions(dataset.payload.items);
    const context = getContext();

    for (const item of items) {
      if (shouldNotify(item, context))
        await notifyItem(item).catch(recordFailure);
    }
    await dismissOutdated(kind, items);
    if (getEntries().length > 0) {
      await saveEntries(
        pruneEntries(getEntries(), { kind, items, now: context.now }),
      );
    }
  }

  async function reconcileAll() {
    if (!stores.settings.getState().onboarded) return;
    hasRunFailed = false;
    for (const name of PUSHED_DATASET_NAMES) {
      await reconcileDataset(name).catch(recordFailure);
    }
    clearTimeout(retryTimer);
    failureCount = hasRunFailed ? failureCount + 1 : 0;
    if (hasRunFailed) {
      retryTimer = setTimeout(
        retryNotifications,
        getBackoffDelayMs(failureCount),
      );
    }
  }

  /** Resolves when the notifications match the stores as they are now. Never rejects. */
  function reconcile() {
    return enqueue(reconcileAll);
  }

  // In the background nothing else refreshes the data, and old data does not notify.
  async function retryNotifications() {
    await fetchTopics();
    await reconcile();
  }

  function selectInputs() {
    const datasets = stores.datasets.getState();
    const { permissionState, channels } = stores.delivery.getState();
    return [
      stores.settings.getState(),
      stores.location.getState().municipalityCode,
      permissionState,
      channels,
      ...PUSHED_DATASET_NAMES.flatMap((name) => [
        datasets[name].payload,
        datasets[name].receivedAt,
        datasets[name].isConfirmed,
      ]),
    ];
  }

  function start() {
    const { settings, location, delivery, datasets } = stores;
    const stopWatching = watchStores(
      [settings, location, delivery, datasets],
      selectInputs,
      reconcile,
    );
    return () => {
      stopWatching();
      clearTimeout(retryTimer);
    };
  }

  return { reconcile, start };
}
