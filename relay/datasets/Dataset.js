import { EventEmitter } from "node:events";
import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createWakeableTimer } from "../wakeableTimer.js";
import { createPayloadDocument, createStateDocument } from "./documents.js";
import {
  clearFutureTimes,
  compareRecords,
  EMPTY_RECORD,
  mergeRecords,
} from "./record.js";

const REREAD_INTERVAL_MS = SECOND_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

function readDocument(hash, json, knownDocument, createDocument) {
  if (hash === null) return null;
  return json === null ? knownDocument : createDocument(json);
}

function toRecord(row, knownRecord) {
  const { status, failureCount, polledAt, fetchedAt, changedAt } = row;
  return {
    status,
    failureCount,
    polledAt,
    fetchedAt,
    changedAt,
    payload: readDocument(
      row.payloadHash,
      row.payloadJson,
      knownRecord.payload,
      createPayloadDocument,
    ),
    state: readDocument(
      row.stateHash,
      row.stateJson,
      knownRecord.state,
      createStateDocument,
    ),
  };
}

/**
 * One dataset's record in memory, kept in step with PostgreSQL: whichever side has the newer record
 * gives it to the other. Emits "record" when it changes, and "schedule" with the milliseconds until
 * the next poll after each read.
 */
export class Dataset extends EventEmitter {
  record = EMPTY_RECORD;
  isDatabaseAvailable = true;

  #store;
  #logger;
  #signal;
  #timer;
  #databaseClockOffsetMs = null;
  #storedRecord = EMPTY_RECORD;
  #lastSynchronization = Promise.resolve();

  constructor({ source, store, logger, signal }) {
    super();
    this.source = source;
    this.name = source.name;
    this.isConfigured = source.isConfigured ?? true;
    this.#store = store;
    this.#logger = logger;
    this.#signal = signal;
    this.#timer = createWakeableTimer(signal);
  }

  get status() {
    return this.isConfigured ? this.record.status : "notConfigured";
  }

  get itemCount() {
    const { payload } = this.record;
    if (payload === null) return 0;
    return (
      this.source.countItems?.(payload.value) ?? payload.value.items.length
    );
  }

  /** Whether this instance's clock differs from the database's by over MAX_CLOCK_SKEW_MS. */
  get hasClockSkew() {
    return (
      this.#databaseClockOffsetMs !== null &&
      Math.abs(this.#getDatabaseNow() - Date.now()) > MAX_CLOCK_SKEW_MS
    );
  }

  /** Returns the time. Where the clocks disagree, all instances follow the database's. */
  getNow() {
    return this.hasClockSkew ? this.#getDatabaseNow() : Date.now();
  }

  /** Serves `record` from now on, unless the current record is newer. */
  publishRecord(record) {
    const now = this.getNow();
    const mergedRecord = mergeRecords(
      this.source,
      clearFutureTimes(this.record, now),
      clearFutureTimes(record, now),
      now,
    );
    const isUnchanged =
      compareRecords(mergedRecord, this.record) === 0 &&
      mergedRecord.payload?.hash === this.record.payload?.hash;
    if (isUnchanged) return;
    this.record = mergedRecord;
    this.emit("record");
  }

  /** Synchronizes after any synchronization in progress. Never rejects: see isDatabaseAvailable. */
  synchronize() {
    this.#lastSynchronization = this.#lastSynchronization
      .then(() => this.#exchangeRecords())
      .then(
        () => this.#reportDatabaseAvailable(),
        (error) => this.#reportDatabaseError(error),
      );
    return this.#lastSynchronization;
  }

  requestSynchronization() {
    this.#timer.wake();
  }

  /** Synchronizes on a timer and on request, until the signal aborts. */
  async runSynchronizationLoop() {
    while (!this.#signal.aborted) {
      await this.synchronize();
      await this.#timer.sleep(REREAD_INTERVAL_MS);
    }
  }

  #getDatabaseNow() {
    return Math.floor(performance.now() + this.#databaseClockOffsetMs);
  }

  async #exchangeRecords() {
    const row = await this.#store.readRow(this.name, this.#storedRecord);
    this.#databaseClockOffsetMs = row.databaseTime - performance.now();
    this.emit("schedule", row.dueInMs);
    const storedRecord = clearFutureTimes(
      toRecord(row, this.#storedRecord),
      this.getNow(),
    );
    this.#storedRecord = storedRecord;
    this.publishRecord(storedRecord);

    const { record } = this;
    if (compareRecords(record, storedRecord) > 0) {
      // If another instance wrote first, its NOTIFY starts the next attempt.
      const isWritten = await this.#store.writeRecord(this.name, {
        record,
        storedRecord,
        revision: row.revision,
      });
      if (isWritten) this.#storedRecord = record;
    }
  }

  #reportDatabaseAvailable() {
    if (!this.isDatabaseAvailable) this.#logger.info("Database recovered");
    this.isDatabaseAvailable = true;
  }

  #reportDatabaseError(error) {
    if (this.isDatabaseAvailable) {
      this.#logger.error({ reason: error.message }, "Database unavailable");
    }
    this.isDatabaseAvailable = false;
  }
}
