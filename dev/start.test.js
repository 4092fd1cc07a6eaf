import assert from "node:assert/strict";
import { test } from "node:test";
import { execaNode } from "execa";
import getPort from "get-port";
import { createTestDatabase } from "./testing/testDatabase.js";
import { waitUntil } from "./testing/waitUntil.js";

const START_FILE = new URL("start.js", import.meta.url);

test("starts the three servers on a new database and stops them all on Ctrl-C", async (context) => {
  const database = await createTestDatabase();
  await database.drop();
  const ports = {
    APP_PORT: String(await getPort()),
    RELAY_PORT: String(await getPort()),
    STUB_PORT: String(await getPort()),
  };
  const appUrl = `http://localhost:${ports.APP_PORT}`;
  const relayUrl = `http://127.0.0.1:${ports.RELAY_PORT}`;
  const stubUrl = `http://127.0.0.1:${ports.STUB_PORT}`;
  const subprocess = execaNode(START_FILE, {
    env: { DATABASE_URL: database.url, ...ports },
    all: true,
    reject: false,
  });
  context.after(async () => {
    subprocess.kill();
    await subprocess;
    await database.drop();
  });
  let output = "";
  subprocess.all.on("data", (chunk) => (output += chunk));

  await waitUntil(
    () => {
      assert.equal(subprocess.exitCode, null, output);
      return output.includes(`Open Vårdkase at ${appUrl}`);
    },
    { timeoutMs: 120_000 },
  );
  await waitUntil(async () => (await fetch(`${relayUrl}/v1/datasets/vma`)).ok);
  subprocess.kill("SIGINT");

  assert.equal((await subprocess).exitCode, 0, output);
  for (const url of [appUrl, relayUrl, stubUrl]) {
    await assert.rejects(fetch(url), { message: "fetch failed" });
  }
});

test("exits with the address and the remedy when PostgreSQL is unreachable", async () => {
  const address = `127.0.0.1:${await getPort()}`;
  await assert.rejects(
    execaNode(START_FILE, {
      env: { DATABASE_URL: `postgres://user@${address}/alerts` },
      timeout: 30_000,
    }),
    { exitCode: 1, stderr: new RegExp(`${address}.*Start PostgreSQL`) },
  );
});
