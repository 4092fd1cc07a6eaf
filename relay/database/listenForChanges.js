import { SECOND_MS } from "@vardkase/domain/time.js";
import pg from "pg";
import { createWakeableTimer } from "../wakeableTimer.js";
import { CHANGE_CHANNEL } from "./store.js";

const TIMEOUT_MS = 2 * SECOND_MS;
const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const RECONNECT_DELAY_MS = SECOND_MS;

/** Calls `onChange(datasetName)` for each NOTIFY, and reconnects until `signal` aborts. */
export async function listenForChanges({
  databaseUrl,
  onChange,
  logger,
  signal,
}) {
  const timer = createWakeableTimer(signal);

  while (!signal.aborted) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: "vardkase-relay-listener",
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on("notification", ({ payload }) => onChange(payload));
    client.on("error", timer.wake);
    try {
      await client.connect();
      while (!signal.aborted) {
        // Repeating LISTEN changes nothing, and detects a connection that hangs.
        await client.query(`LISTEN ${CHANGE_CHANNEL}`);
        await timer.sleep(CHECK_INTERVAL_MS);
      }
    } catch (error) {
      logger.debug({ reason: error.message }, "LISTEN connection failed");
    }
    // Not awaited: closing a connection that hangs may never finish.
    client.end();
    await timer.sleep(RECONNECT_DELAY_MS);
  }
}
