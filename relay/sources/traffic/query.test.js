import assert from "node:assert/strict";
import { test } from "node:test";
import { createQuery, redactApiKey } from "./query.js";

const options = { apiKey: 'a"b<c&d', schemaVersion: "1.7", changeId: "0" };

test("escapes the key", () => {
  assert.match(createQuery(options), /authenticationkey="a&quot;b&lt;c&amp;d"/);
});

test("names the namespace and the configured version, and sets no limit", () => {
  assert.match(
    createQuery(options),
    /<QUERY objecttype="Situation" namespace="road.trafficinfo" schemaversion="1.7" changeid="0">/,
  );
});

test("redacts the key in plain and in escaped form", () => {
  assert.equal(
    redactApiKey('a"b<c&d, a&quot;b&lt;c&amp;d', options.apiKey),
    "[key], [key]",
  );
});
