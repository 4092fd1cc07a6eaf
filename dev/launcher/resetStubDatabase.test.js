import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { queryDatabase } from "../database.js";
import { createTestDatabase } from "../testing/testDatabase.js";
import { resetStubDatabase } from "./resetStubDatabase.js";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

const storeDataset = () =>
  queryDatabase(database.url, "CREATE TABLE datasets AS SELECT 'vma' AS name");
const countDatasets = async () =>
  (await queryDatabase(database.url, "TABLE datasets")).length;

test("deletes the data of an earlier stub run", async () => {
  await resetStubDatabase(database.url);
  await storeDataset();

  await resetStubDatabase(database.url);

  assert.equal(await countDatasets(), 0);
});

test("refuses the database of a real relay and leaves its data", async () => {
  await storeDataset();

  await assert.rejects(
    resetStubDatabase(database.url),
    /belongs to a real relay/,
  );
  assert.equal(await countDatasets(), 1);
});
