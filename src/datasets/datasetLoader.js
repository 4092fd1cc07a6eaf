import { parseFeedItems } from "@vardkase/domain/feedItem.js";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { fetchDataset, parseTimestamp } from "~/network/relayClient";
import { createDatasetCache } from "~/storage/datasetCache";
import { EMPTY_DATASET } from "~/stores/datasets";
import { DATASETS } from "./definitions";
import { isOlderThanDataset } from "./freshness";
import { mergeSnapshotItems } from "./mergeSnapshotItems";

const SUSPENSION_THRESHOLD_MS = 5 * SECOND_MS;

/** Moves the dataset `name` between the relay, the cache and the store. */
export function createDatasetLoader({ services, stores }, name) {
  const definition = DATASETS[name];
  const cache = createDatasetCache(services, name);
  let restorePromise = null;
  let refreshPromise = null;

  const getDataset = () => stores.datasets.getState()[name];
  const updateDataset = (changes) =>
    stores.datasets.getState().updateDataset(name, changes);
  const parseText = (text) => definition.parsePayload(JSON.parse(text));

  async function readCachedPayload() {
    try {
      return parseText(await cache.readPayloadText());
    } catch {
      return null;
    }
  }

  async function restoreFromCache() {
    const metadata = await cache.readMetadata();
    if (metadata === null) return;
    const payload = definition.isLarge ? null : await readCachedPayload();
    if (definition.isLarge || payload !== null)
      updateDataset({ ...metadata, payload });
  }

  function restore() {
    restorePromise ??= restoreFromCache();
    return restorePromise;
  }

  /** Reads the cached payload of a large dataset. An unreadable file empties the dataset, which starts a poll. */
  async function loadPayload() {
    await restore();
    if (getDataset().payload !== null || getDataset().receivedAt === null)
      return;
    const payload = await readCachedPayload();
    // A download may have finished during the read.
    if (getDataset().payload === null)
      updateDataset(payload === null ? EMPTY_DATASET : { payload });
  }

  /** Stores a reply or a snapshot. `content` is `{ payload, text }`, or null if unchanged. */
  async function acceptData({ sourceStatus, ...replyMetadata }, content) {
    const metadata = { ...replyMetadata, receivedAt: Date.now() };
    updateDataset({
      ...metadata,
      ...(content && { payload: content.payload }),
      isConfirmed: true,
      failure: sourceStatus === "error" ? "source" : null,
    });
    updateDataset({ isSaved: await cache.save(metadata, content?.text) });
  }

  function reportProgress(fraction) {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== getDataset().progress) updateDataset({ progress });
  }

  async function requestDataset(etag) {
    const { timeoutMs, isLarge } = definition;
    const deadline = Date.now() + timeoutMs + SUSPENSION_THRESHOLD_MS;
    const request = fetchDataset(services, name, {
      etag,
      timeoutMs,
      onProgress: isLarge ? reportProgress : null,
    });
    await Promise.allSettled([request]);
    // Only a suspended app exceeds the deadline. A reply from before the suspension would be stamped as fresh.
    return Date.now() > deadline ? requestDataset(etag) : request;
  }

  async function downloadDataset() {
    const { etag } = getDataset();
    const { metadata, text, unavailableStatus } = await requestDataset(etag);
    if (unavailableStatus) {
      const isConfigured = unavailableStatus !== "notConfigured";
      updateDataset({ failure: isConfigured ? "source" : "notConfigured" });
      return;
    }
    // A push during the request can replace the payload that a 304 refers to.
    if (text === null && getDataset().etag !== etag) return downloadDataset();
    if (isOlderThanDataset(metadata, getDataset())) {
      if (getDataset().failure === "relay") updateDataset({ failure: null });
      return;
    }
    await acceptData(
      metadata,
      text === null ? null : { payload: parseText(text), text },
    );
  }

  async function refreshFromRelay() {
    await restore();
    try {
      await downloadDataset();
    } catch {
      updateDataset({ failure: "relay" });
    }
    updateDataset({ isSettled: true, progress: null });
    refreshPromise = null;
  }

  /** Refreshes the dataset, sharing a request that is under way. Never rejects. */
  function refresh() {
    refreshPromise ??= refreshFromRelay();
    return refreshPromise;
  }

  /** Applies a push snapshot. Resolves to whether the items changed; rejects if it is malformed. */
  async function applySnapshot(snapshot) {
    const snapshotItems = parseFeedItems(snapshot);
    const metadata = {
      fetchedAt: parseTimestamp(snapshot.fetchedAt),
      changedAt: parseTimestamp(snapshot.changedAt),
      sentAt: parseTimestamp(snapshot.sentAt),
      sourceStatus: snapshot.sourceStatus,
    };
    if (metadata.changedAt === null || metadata.sentAt === null) {
      throw new Error(
        `Snapshot of topic "${snapshot.topic}" lacks changedAt or sentAt`,
      );
    }
    await restore();
    const dataset = getDataset();
    if (isOlderThanDataset(metadata, dataset)) return false;
    if (metadata.changedAt === dataset.changedAt) {
      await acceptData({ ...metadata, etag: dataset.etag }, null);
      return false;
    }
    const cachedItems = dataset.payload?.items ?? [];
    const items = mergeSnapshotItems(
      snapshot.topic,
      cachedItems,
      snapshotItems,
    );
    const payload = { ...dataset.payload, items };
    // The merged payload is not one that the relay has served, so it has no ETag.
    await acceptData(
      { ...metadata, etag: null },
      { payload, text: JSON.stringify(payload) },
    );
    return true;
  }

  return { restore, loadPayload, refresh, applySnapshot };
}
