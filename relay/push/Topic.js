import { EventEmitter } from "node:events";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { formatChangedAt, formatFetchedAt } from "../datasets/record.js";
import { gzip } from "../http/compression.js";

/** Bounds how far `sentAt` lags, while a burst of requests shares one Buffer. */
const MAX_SNAPSHOT_AGE_MS = SECOND_MS;

/** The items of a dataset that can notify. Emits "change" when they differ from the last snapshot's. */
export class Topic extends EventEmitter {
  #itemsJson = null;
  #snapshot = null;

  constructor(dataset) {
    super();
    this.dataset = dataset;
    this.name = dataset.source.topic.name;
    dataset.on("record", () => this.refresh());
  }

  get hasData() {
    return this.dataset.record.payload !== null;
  }

  /** Returns the snapshot message as JSON in a Buffer. Requires `hasData`. */
  getSnapshot() {
    const isCurrent =
      this.#snapshot !== null &&
      performance.now() - this.#snapshot.createdAt < MAX_SNAPSHOT_AGE_MS;
    if (!isCurrent) this.refresh();
    return this.#snapshot.body;
  }

  getGzipSnapshot() {
    const body = this.getSnapshot();
    this.#snapshot.gzipBody ??= gzip(body);
    return this.#snapshot.gzipBody;
  }

  /** Selects the items again: they depend on the time as well as on the payload. */
  refresh() {
    if (!this.hasData) return;
    const { record, source } = this.dataset;
    const now = this.dataset.getNow();
    const items = source.topic
      .selectItems(record.payload.value, now)
      .map((item) => ({ ...item, geometry: null }));
    const message = {
      type: "snapshot",
      topic: this.name,
      fetchedAt: formatFetchedAt(record),
      changedAt: formatChangedAt(record),
      sourceStatus: record.status,
      sentAt: new Date(now).toISOString(),
      items,
    };
    this.#snapshot = {
      body: Buffer.from(JSON.stringify(message)),
      createdAt: performance.now(),
    };

    const itemsJson = JSON.stringify(items);
    if (itemsJson !== this.#itemsJson) {
      this.#itemsJson = itemsJson;
      this.emit("change", this.#snapshot.body);
    }
  }
}
