import assert from "node:assert/strict";
import { test } from "node:test";
import { loadConfig, SOURCE_URL_SETTINGS } from "./config.js";

const DATABASE_URL = "postgres://relay@database.example/relay";

test("polls VMAs every 10 s and listens on loopback by default", () => {
  const config = loadConfig({ DATABASE_URL, PORT: "", HOST: " " });

  assert.equal(config.vmaPollIntervalMs, 10_000);
  assert.equal(`${config.host}:${config.port}`, "127.0.0.1:8080");
});

test("every source defaults to an HTTPS address", () => {
  const config = loadConfig({ DATABASE_URL });

  for (const { key } of SOURCE_URL_SETTINGS)
    assert.match(config[key], /^https:/);
});

test("removes spaces and a trailing slash from an address", () => {
  const config = loadConfig({
    DATABASE_URL,
    KRISINFORMATION_URL: " http://127.0.0.1:1/v3/ ",
  });

  assert.equal(config.krisinformationUrl, "http://127.0.0.1:1/v3");
});

test("names CONTACT_URL in the User-Agent", () => {
  const config = loadConfig({
    DATABASE_URL,
    CONTACT_URL: "https://example.org/vårdkase",
  });

  assert.equal(
    config.userAgent,
    "Vardkase/1.0 (+https://example.org/v%C3%A5rdkase)",
  );
});

test("does not encode an encoded CONTACT_URL again", () => {
  const CONTACT_URL = "https://example.org/v%C3%A5rdkase";
  assert.equal(
    loadConfig({ DATABASE_URL, CONTACT_URL }).userAgent,
    `Vardkase/1.0 (+${CONTACT_URL})`,
  );
});

for (const [variable, value] of [
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/relay"],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["VMA_POLL_INTERVAL_MS", "10"],
  ["POLICE_URL", "polisen.example"],
  ["LOG_LEVEL", "verbose"],
]) {
  test(`refuses ${variable}=${value} and names the variable`, () => {
    assert.throws(() => loadConfig({ DATABASE_URL, [variable]: value }), {
      message: new RegExp(`^${variable} must`),
    });
  });
}
