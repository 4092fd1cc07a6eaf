import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { ConfigError } from "../config.js";

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function applyMigrations({ databaseUrl, logger }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Check DATABASE_URL.`,
    );
  }
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL("migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
