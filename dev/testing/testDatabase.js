import { randomBytes } from "node:crypto";
import { applyMigrations } from "../../relay/database/migrate.js";
import {
  dropDatabase,
  ensureDatabase,
  forcePolls,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from "../database.js";

async function deferPolls(databaseUrl, datasetNames) {
  if (datasetNames.length === 0) return;
  await applyMigrations({ databaseUrl, logger: { debug() {} } });
  await queryDatabase(
    databaseUrl,
    `INSERT INTO datasets (name, next_poll_at) SELECT unnest($1::text[]), now() + interval '1 day'
    ON CONFLICT (name) DO UPDATE SET next_poll_at = excluded.next_poll_at, claim_id = NULL`,
    [datasetNames],
  );
}

/** Creates an empty database of its own on the development server. */
export async function createTestDatabase() {
  const name = `vardkase_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    query: (text, values) => queryDatabase(url, text, values),
    forcePolls: (datasetNames) => forcePolls(url, datasetNames),
    /** Postpones the next poll of `datasetNames` until forcePolls, so that none runs during a slow test. */
    deferPolls: (datasetNames) => deferPolls(url, datasetNames),
    drop: () => dropDatabase(url),
  };
}
