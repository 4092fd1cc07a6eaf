import assert from "node:assert/strict";
import { test } from "node:test";
import { ensureDatabase, getDatabaseUrl } from "./database.js";
import { startTcpProxy } from "./testing/tcpProxy.js";
import { createTestDatabase } from "./testing/testDatabase.js";

test("ensureDatabase keeps a database that exists", async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await database.query("CREATE TABLE numbers AS SELECT 1 AS value");

  await ensureDatabase(database.url);

  assert.deepEqual(await database.query("TABLE numbers"), [{ value: 1 }]);
});

test("ensureDatabase names the address and the remedy when no server answers", async () => {
  const proxy = await startTcpProxy(getDatabaseUrl());
  await proxy.stop();

  await assert.rejects(ensureDatabase(proxy.url), {
    message: new RegExp(
      `${new URL(proxy.url).host}.*Start PostgreSQL.*DATABASE_URL`,
    ),
  });
});
