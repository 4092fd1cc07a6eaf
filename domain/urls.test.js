import assert from "node:assert/strict";
import test from "node:test";
import { getDisplayHost, isHttpUrl } from "./urls.js";

for (const value of [
  "javascript:alert(1)",
  "tel:112",
  "https: //smhi.se",
  "//smhi.se",
  " https://smhi.se",
  "https://",
  null,
]) {
  test(`isHttpUrl refuses ${JSON.stringify(value)}`, () => {
    assert.equal(isHttpUrl(value), false);
  });
}

test("isHttpUrl accepts http and https in any case", () => {
  assert.ok(
    ["http://smhi.se", "HTTPS://www.smhi.se/väder?a=1"].every(isHttpUrl),
  );
});

test("getDisplayHost names the real host of a link with credentials", () => {
  assert.equal(
    getDisplayHost("https://smhi.se@www.example.org/"),
    "example.org",
  );
});
