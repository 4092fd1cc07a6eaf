import assert from "node:assert/strict";
import { test } from "node:test";
import { readBuildSettings } from "./buildSettings.js";

const RELEASE_ENV = {
  APP_PROFILE: "release",
  RELAY_URL: "https://relay.example",
};

test("a development build defaults to the local relay and accepts approximate boundaries", () => {
  const settings = readBuildSettings({}, "approximate");
  assert.equal(settings.isRelease, false);
  assert.equal(settings.relayUrl, "http://localhost:8080");
});

test("a release accepts an HTTPS relay with official boundaries", () => {
  const settings = readBuildSettings(RELEASE_ENV, "official");
  assert.equal(settings.isRelease, true);
  assert.equal(settings.relayUrl, "https://relay.example");
});

for (const relayUrl of [
  undefined,
  "",
  "http://relay.example",
  "relay.example",
  "https://relay.example/?key=1",
]) {
  test(`a release refuses RELAY_URL=${relayUrl}`, () => {
    assert.throws(
      () =>
        readBuildSettings({ ...RELEASE_ENV, RELAY_URL: relayUrl }, "official"),
      /RELAY_URL must be an address that starts with https:\/\//,
    );
  });
}

test("a release refuses a VMA fallback address without HTTPS", () => {
  const env = { ...RELEASE_ENV, SR_VMA_URL: "http://127.0.0.1:8090/alerts" };
  assert.throws(() => readBuildSettings(env, "official"), /SR_VMA_URL/);
});

test("a release refuses approximate boundaries and names the command", () => {
  assert.throws(
    () => readBuildSettings(RELEASE_ENV, "approximate"),
    /npm run build:boundaries/,
  );
});

test("an unknown profile is refused instead of building for development", () => {
  assert.throws(
    () => readBuildSettings({ APP_PROFILE: "production" }, "official"),
    /APP_PROFILE must be development or release/,
  );
});

test("RELAY_URL loses surrounding spaces and a trailing slash", () => {
  const env = { RELAY_URL: " HTTPS://Relay.example/api/ " };
  assert.equal(
    readBuildSettings(env, "official").relayUrl,
    "https://relay.example/api",
  );
});

test("a blank Google Maps key counts as no key", () => {
  const env = { GOOGLE_MAPS_ANDROID_API_KEY: " " };
  assert.equal(
    readBuildSettings(env, "official").androidGoogleMapsApiKey,
    undefined,
  );
});
