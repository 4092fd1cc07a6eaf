import pg from "pg";

/** The NOTIFY channel. Its payload is a dataset name and means only "read again". */
export const CHANGE_CHANNEL = "dataset_changed";

// A schedule from before the clock was set back no longer counts.
const DUE_AT = `CASE WHEN claimed_at > now() + interval '5 min' THEN now() ELSE next_poll_at END`;

const INSERT_ROW = `INSERT INTO datasets (name) VALUES ($1) ON CONFLICT DO NOTHING`;

const SELECT_ROW = `
  SELECT revision, status, failure_count, polled_at, fetched_at, changed_at,
    payload_hash, CASE WHEN payload_hash IS DISTINCT FROM $2 THEN payload END AS payload,
    state_hash, CASE WHEN state_hash IS DISTINCT FROM $3 THEN state END AS state,
    now() AS database_time, extract(epoch FROM ${DUE_AT} - now())::float8 * 1000 AS due_in_ms
  FROM datasets WHERE name = $1`;

const UPDATE_RECORD = `
  WITH updated AS (
    UPDATE datasets SET revision = revision + 1, status = $3, failure_count = $4,
      polled_at = $5, fetched_at = $6, changed_at = $7,
      payload_hash = $8, payload = coalesce($9, payload),
      state_hash = $10, state = coalesce($11, state)
    WHERE name = $1 AND revision = $2
    RETURNING name
  )
  SELECT pg_notify('${CHANGE_CHANNEL}', name) FROM updated`;

const CLAIM_POLL = `
  UPDATE datasets SET claim_id = $2, claimed_at = now(), next_poll_at = now() + $3 * interval '1 ms'
  WHERE name = $1 AND ${DUE_AT} <= now()`;

const EXTEND_CLAIM = `
  UPDATE datasets SET next_poll_at = greatest(next_poll_at, now() + $3 * interval '1 ms')
  WHERE name = $1 AND claim_id = $2`;

const RELEASE_CLAIM = `
  UPDATE datasets SET claim_id = NULL, next_poll_at = now() + $3 * interval '1 ms'
  WHERE name = $1 AND claim_id = $2`;

function toDate(timestamp) {
  return timestamp === 0 ? null : new Date(timestamp);
}

function toTimestamp(date) {
  return date?.getTime() ?? 0;
}

/** Returns the JSON of `document`, or null when the database already holds it. */
function getChangedJson(document, storedDocument) {
  return document === null || document.hash === storedDocument?.hash
    ? null
    : document.json;
}

/** Returns the queries on the datasets table. Each one rejects after `timeoutMs`. */
export function createStore({
  databaseUrl,
  poolSize,
  timeoutMs,
  logger,
  metrics,
}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "vardkase-relay",
    max: poolSize,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
  });
  pool.on("error", (error) =>
    logger.debug({ reason: error.message }, "Idle database connection closed"),
  );

  /** The first of `values` is always the dataset's name. */
  function runQuery(text, values) {
    metrics.databaseQueries.inc({ dataset: values[0] });
    return pool.query(text, values);
  }

  /** Reads a row. `payloadJson` and `stateJson` are null where `knownRecord` has the same hash. */
  async function readRow(name, knownRecord) {
    const values = [name, knownRecord.payload?.hash, knownRecord.state?.hash];
    let [row] = (await runQuery(SELECT_ROW, values)).rows;
    if (!row) {
      await runQuery(INSERT_ROW, [name]);
      [row] = (await runQuery(SELECT_ROW, values)).rows;
    }
    return {
      revision: row.revision,
      databaseTime: toTimestamp(row.database_time),
      dueInMs: row.due_in_ms,
      status: row.status,
      failureCount: row.failure_count,
      polledAt: toTimestamp(row.polled_at),
      fetchedAt: toTimestamp(row.fetched_at),
      changedAt: toTimestamp(row.changed_at),
      payloadHash: row.payload_hash,
      payloadJson: row.payload,
      stateHash: row.state_hash,
      stateJson: row.state,
    };
  }

  /** Replaces `storedRecord` with `record`. Resolves to false if the row is no longer at `revision`. */
  async function writeRecord(name, { record, storedRecord, revision }) {
    const { rowCount } = await runQuery(UPDATE_RECORD, [
      name,
      revision,
      record.status,
      record.failureCount,
      toDate(record.polledAt),
      toDate(record.fetchedAt),
      toDate(record.changedAt),
      record.payload?.hash,
      getChangedJson(record.payload, storedRecord.payload),
      record.state?.hash,
      getChangedJson(record.state, storedRecord.state),
    ]);
    return rowCount === 1;
  }

  /** Resolves to true for exactly one caller when a poll is due. */
  async function claimPoll(name, claimId, durationMs) {
    const result = await runQuery(CLAIM_POLL, [name, claimId, durationMs]);
    return result.rowCount === 1;
  }

  return {
    readRow,
    writeRecord,
    claimPoll,
    extendClaim: (name, claimId, durationMs) =>
      runQuery(EXTEND_CLAIM, [name, claimId, durationMs]),
    releaseClaim: (name, claimId, delayMs) =>
      runQuery(RELEASE_CLAIM, [name, claimId, delayMs]),
    close: () => pool.end(),
  };
}
