import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";
import { selectPort } from "./selectPort.js";

async function occupyPort(context) {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  context.after(() => server.close());
  return server.address().port;
}

test("a default port that is in use is replaced by a free one", async (context) => {
  const port = await occupyPort(context);
  assert.notEqual(await selectPort({}, "APP_PORT", port), port);
});

test("a configured port that is in use is an error", async (context) => {
  const env = { APP_PORT: String(await occupyPort(context)) };
  await assert.rejects(selectPort(env, "APP_PORT", 8081), /APP_PORT.*in use/);
});

test("a configured port that is not a number is an error", async () => {
  await assert.rejects(
    selectPort({ APP_PORT: "auto" }, "APP_PORT", 8081),
    /APP_PORT must be an integer/,
  );
});
