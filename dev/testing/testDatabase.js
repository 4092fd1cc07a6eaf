import { randomBytes } from "node:crypto";
import {
  dropDatabase,
  ensureDatabase,
  forcePolls,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from "../database.js";

/** Creates an empty database of its own on the development server. */
export async function createTestDatabase() {
  const name = `vardkase_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    query: (text, values) => queryDatabase(url, text, values),
    forcePolls: (datasetNames) => forcePolls(url, datasetNames),
    drop: () => dropDatabase(url),
  };
}
