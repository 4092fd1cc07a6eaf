import { getDatabaseName, queryDatabase } from "../database.js";

/**
 * Marks the database as holding stub data and deletes the previous run's test warnings.
 * Rejects if a relay has used it without that mark, since test warnings could then reach users.
 */
export async function resetStubDatabase(databaseUrl) {
  const [{ hasDatasets, hasMarker }] = await queryDatabase(
    databaseUrl,
    `SELECT to_regclass('datasets') IS NOT NULL AS "hasDatasets",
            to_regclass('stub_marker') IS NOT NULL AS "hasMarker"`,
  );
  if (hasDatasets && !hasMarker) {
    throw new Error(
      `Database "${getDatabaseName(databaseUrl)}" belongs to a real relay, and stub data must not enter it. Set DATABASE_URL to another database.`,
    );
  }
  await queryDatabase(databaseUrl, "CREATE TABLE IF NOT EXISTS stub_marker ()");
  if (hasDatasets) await queryDatabase(databaseUrl, "DELETE FROM datasets");
}
