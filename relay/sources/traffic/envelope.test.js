import assert from "node:assert/strict";
import { test } from "node:test";
import { createEnvelope } from "../../../dev/stub/authorities/trafikverket.js";
import {
  assertProperty,
  mutateJson,
} from "../../../dev/testing/arbitraries.js";
import { parseEnvelope } from "./envelope.js";

const parseResult = (result) =>
  parseEnvelope(JSON.stringify(createEnvelope(result)));

test("an absent Situation key means no matches", () => {
  assert.deepEqual(parseResult({ INFO: { LASTCHANGEID: "7" } }), {
    situations: [],
    lastChangeId: "7",
    errorMessage: null,
  });
});

test("a renamed Situation key is not an empty list", () => {
  assert.equal(parseResult({ Situations: [{}] }), null);
});

test("an ERROR without a MESSAGE is still an error", () => {
  assert.equal(
    parseResult({ ERROR: {} }).errorMessage,
    "ERROR without MESSAGE",
  );
});

for (const text of [
  "<html>",
  '{"RESPONSE":{"RES',
  '{"RESPONSE":{"RESULT":[]}}',
  "null",
]) {
  test(`refuses ${text}`, () => {
    assert.equal(parseEnvelope(text), null);
  });
}

test("property: a damaged envelope is refused or has fields of the right types", () => {
  const envelope = createEnvelope({
    Situation: [{ Id: "GUID1" }],
    INFO: { LASTCHANGEID: "7" },
    ERROR: { MESSAGE: "Too large" },
  });
  assertProperty(mutateJson(envelope), (json) => {
    const result = parseEnvelope(JSON.stringify(json));
    if (result === null) return;
    assert.ok(Array.isArray(result.situations));
    assert.equal(typeof (result.lastChangeId ?? ""), "string");
    assert.equal(typeof (result.errorMessage ?? ""), "string");
  });
});
