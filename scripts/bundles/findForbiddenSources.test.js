import assert from "node:assert/strict";
import { test } from "node:test";
import { findForbiddenSources } from "./findForbiddenSources.js";

test("files from dev/ and relay/ are reported", () => {
  const sources = ["/index.js", "/dev/fakePush.js", "/relay/config.js"];
  assert.deepEqual(findForbiddenSources({ sources }), [
    "/dev/fakePush.js",
    "/relay/config.js",
  ]);
});

test("a library's own dev directory is allowed", () => {
  const sources = ["/index.js", "/node_modules/library/dev/index.js"];
  assert.deepEqual(findForbiddenSources({ sources }), []);
});

test("paths with another root fail instead of passing unchecked", () => {
  const sources = ["/project/index.js", "/project/dev/fakePush.js"];
  assert.throws(() => findForbiddenSources({ sources }), /index\.js/);
});
