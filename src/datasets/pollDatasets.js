import { getJitteredBackoffDelayMs } from "@vardkase/domain/backoff.js";
import {
  DATASET_NAMES,
  DATASET_STAGES,
  DATASETS,
  WARNING_DATASET_NAMES,
} from "./definitions";

/** Polls every dataset at its interval, with backoff after a failure, until the returned function is called. */
export function pollDatasets({ stores, loaders }) {
  const timers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  const getDataset = (name) => stores.datasets.getState()[name];

  function schedulePoll(name, delayMs) {
    clearTimeout(timers.get(name));
    if (!isStopped)
      timers.set(
        name,
        setTimeout(() => pollDataset(name), delayMs),
      );
  }

  function getNextDelayMs(name) {
    const { failure, isSaved, etag } = getDataset(name);
    const { intervalMs } = DATASETS[name];
    if (
      (failure === null && isSaved && etag !== null) ||
      failure === "notConfigured"
    ) {
      failureCounts.delete(name);
      return intervalMs;
    }
    failureCounts.set(name, (failureCounts.get(name) ?? 0) + 1);
    const backoffMs = getJitteredBackoffDelayMs(failureCounts.get(name));
    // A relay that answers can get a warning at any time, even while its source fails.
    return failure === "relay" ? backoffMs : Math.min(backoffMs, intervalMs);
  }

  async function pollDataset(name) {
    await loaders[name].refresh();
    schedulePoll(name, getNextDelayMs(name));
  }

  async function resumePolling(name) {
    await loaders[name].restore();
    if (isStopped) return;
    const { receivedAt, failure, etag } = getDataset(name);
    const { intervalMs } = DATASETS[name];
    const elapsedMs = Date.now() - receivedAt;
    const isCurrent =
      etag !== null &&
      failure === null &&
      elapsedMs >= 0 &&
      elapsedMs < intervalMs;
    if (isCurrent && !WARNING_DATASET_NAMES.includes(name)) {
      stores.datasets.getState().updateDataset(name, { isSettled: true });
      schedulePoll(name, intervalMs - elapsedMs);
    } else {
      await pollDataset(name);
    }
  }

  async function resumeInStages() {
    failureCounts.clear();
    for (const names of DATASET_STAGES) {
      await Promise.all(names.map(resumePolling));
    }
  }

  for (const name of DATASET_NAMES) {
    stores.datasets.getState().updateDataset(name, { isSettled: false });
  }
  resumeInStages();
  const unsubscribeDatasets = stores.datasets.subscribe((state, previous) => {
    const isEmptied = (name) =>
      state[name].receivedAt === null && previous[name].receivedAt !== null;
    DATASET_NAMES.filter(isEmptied).forEach(pollDataset);
  });
  const unsubscribeDevice = stores.device.subscribe((device, previous) => {
    if (device.isOnline && !previous.isOnline) resumeInStages();
  });

  return () => {
    isStopped = true;
    unsubscribeDatasets();
    unsubscribeDevice();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
