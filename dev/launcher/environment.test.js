import assert from "node:assert/strict";
import { test } from "node:test";
import { loadConfig, SOURCE_URL_SETTINGS } from "../../relay/config.js";
import { startStubServer } from "../stub/server.js";
import {
  createAppEnvironment,
  createRelayEnvironment,
  selectDatabaseUrl,
} from "./environment.js";

const DATABASE_URL = "postgres://user@127.0.0.1:5432/alerts";

function loadRelayConfig({ env, stub }) {
  return loadConfig(
    createRelayEnvironment({
      env,
      stub,
      databaseUrl: DATABASE_URL,
      port: 8080,
    }),
  );
}

test("a stub run uses the database that DATABASE_URL names", () => {
  assert.equal(
    selectDatabaseUrl(DATABASE_URL, { isLive: false }),
    DATABASE_URL,
  );
});

test("a live run uses a database of its own", () => {
  assert.equal(
    selectDatabaseUrl(DATABASE_URL, { isLive: true }),
    "postgres://user@127.0.0.1:5432/alerts_live",
  );
});

test("a stub run refuses the live database", () => {
  assert.throws(
    () => selectDatabaseUrl(`${DATABASE_URL}_live`, { isLive: false }),
    /"_live" is reserved/,
  );
});

test("a stub run points every source at the stub, whatever the environment says", async (context) => {
  const stub = await startStubServer();
  context.after(stub.close);
  const env = { POLICE_URL: "https://police.example" };
  const config = loadRelayConfig({ env, stub });
  for (const { key } of SOURCE_URL_SETTINGS) {
    assert.equal(new URL(config[key]).origin, stub.url);
  }
});

test("a live run uses the real sources, even with a stub address in the environment", () => {
  const env = { SR_VMA_URL: "http://127.0.0.1:4010/sr/alerts" };
  const config = loadRelayConfig({ env, stub: null });
  for (const { key, defaultUrl } of SOURCE_URL_SETTINGS) {
    assert.equal(config[key], defaultUrl);
  }
});

test("a live run passes the developer's API key to the relay", () => {
  const env = { TRAFIKVERKET_API_KEY: "key" };
  assert.equal(loadRelayConfig({ env, stub: null }).trafikverketApiKey, "key");
});

test("a live app has no stub address and falls back to Sveriges Radio", () => {
  const env = createAppEnvironment({ stub: null, relayUrl: "http://relay" });
  assert.equal(env.EXPO_PUBLIC_STUB_URL, "");
  assert.equal(
    env.EXPO_PUBLIC_SR_VMA_URL,
    "https://vmaapi.sr.se/api/v3/alerts",
  );
});
