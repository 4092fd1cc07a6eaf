import { existsSync, readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { parseEnv } from "node:util";
import pg from "pg";
import { CHANGE_CHANNEL } from "../relay/database/store.js";

const DEFAULT_DATABASE_URL =
  "postgres://vardkase:vardkase@127.0.0.1:5432/vardkase";
const ENV_FILE = new URL("../.env", import.meta.url);
const DROP_ATTEMPT_COUNT = 50;
const DROP_RETRY_DELAY_MS = 200;
const CONNECTION_TIMEOUT_MS = 4000;

const UNDEFINED_DATABASE = "3D000";
const INSUFFICIENT_PRIVILEGE = "42501";
const LOGIN_ERROR_CODES = ["28000", "28P01"];

/** Returns DATABASE_URL from the environment or .env, or else the local server's. */
export function getDatabaseUrl() {
  const fileEnv = existsSync(ENV_FILE)
    ? parseEnv(readFileSync(ENV_FILE, "utf8"))
    : {};
  const url =
    process.env.DATABASE_URL || fileEnv.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url) || getDatabaseName(url) === "") {
    throw new Error(
      "DATABASE_URL must have the form postgres://user:password@host:port/database",
    );
  }
  return url;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the same server, with the same login. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function getRemedy(error) {
  if (LOGIN_ERROR_CODES.includes(error.code)) {
    return "Create the role with `sudo -u postgres psql < dev/createRole.sql`";
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return "Give the role the CREATEDB privilege";
  }
  return "Start PostgreSQL";
}

async function createIfMissing(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, "SELECT 1");
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await queryDatabase(
      replaceDatabaseName(databaseUrl, "postgres"),
      `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
    );
  }
}

/** Creates the database if it is missing. Rejects with a message that names the address and the remedy. */
export async function ensureDatabase(databaseUrl) {
  try {
    await createIfMissing(databaseUrl);
  } catch (error) {
    const { hostname, port } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${hostname}:${port || 5432} (${error.message || error.code}). ` +
        `${getRemedy(error)}, or set DATABASE_URL in the environment or in .env.`,
      { cause: error },
    );
  }
}

export async function dropDatabase(
  databaseUrl,
  attemptCount = DROP_ATTEMPT_COUNT,
) {
  try {
    await queryDatabase(
      replaceDatabaseName(databaseUrl, "postgres"),
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    );
  } catch (error) {
    // FORCE may not terminate another role's process, such as a short-lived autovacuum worker.
    if (error.code !== INSUFFICIENT_PRIVILEGE || attemptCount === 1)
      throw error;
    await sleep(DROP_RETRY_DELAY_MS);
    await dropDatabase(databaseUrl, attemptCount - 1);
  }
}

/** Makes the relays on `databaseUrl` poll `datasetNames`, or every dataset, without waiting for the interval. */
export async function forcePolls(databaseUrl, datasetNames = null) {
  await queryDatabase(
    databaseUrl,
    `WITH due AS (
      UPDATE datasets SET next_poll_at = now(), claim_id = NULL
      WHERE $1::text[] IS NULL OR name = ANY($1) RETURNING name
    )
    SELECT pg_notify($2, name) FROM due`,
    [datasetNames, CHANGE_CHANNEL],
  );
}
