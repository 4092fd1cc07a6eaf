import { queryDatabase } from "../database.js";

const UNDEFINED_TABLE = "42P01";

/** Deletes what a relay has stored, so that the previous run's test warnings do not linger. */
export async function clearDatasets(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, "DELETE FROM datasets");
  } catch (error) {
    // A new database has no table until the relay migrates it.
    if (error.code !== UNDEFINED_TABLE) throw error;
  }
}
