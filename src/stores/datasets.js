import { MINUTE_MS } from "@vardkase/domain/time.js";
import { createStore } from "zustand";
import { DATASET_NAMES } from "~/datasets/definitions";

// Times are epoch milliseconds.
export const EMPTY_DATASET = {
  payload: null,
  etag: null,
  // On the relay's clock: its last successful poll, the last change of the payload, and the reply.
  fetchedAt: null,
  changedAt: null,
  sentAt: null,
  // On the device's clock. Null until there is data, in the cache or in memory.
  receivedAt: null,
  // Whether the relay has confirmed this payload since the app started.
  isConfirmed: false,
  // Whether a refresh has ended, either way, since the app entered the foreground.
  isSettled: false,
  // False while the payload is in memory only, because it could not be written.
  isSaved: true,
  // Null, "relay" (unreachable), "source" (the authority fails) or "notConfigured".
  failure: null,
  // From 0 to 1 while a dataset that reports progress downloads, otherwise null.
  progress: null,
};

export function createDatasetsStore() {
  return createStore((set) => ({
    ...Object.fromEntries(DATASET_NAMES.map((name) => [name, EMPTY_DATASET])),
    // The last reply read straight from Sveriges Radio; see directVmaReader.js.
    directVmaFeed: null,
    updateDataset: (name, changes) =>
      set((state) => ({ [name]: { ...state[name], ...changes } })),
  }));
}

/** Returns the current time, corrected where the device's clock differs from the relay's. */
export function getCorrectedNow({ vma }) {
  const offsetMs = vma.receivedAt === null ? 0 : vma.sentAt - vma.receivedAt;
  return Date.now() + (Math.abs(offsetMs) > MINUTE_MS ? offsetMs : 0);
}
