import assert from "node:assert/strict";
import { test } from "node:test";
import { createDirectionsUrl } from "./directions.js";

const DESTINATION = { lat: 62.3917, lon: 17.3088 };

test("on iOS the link opens Apple Maps with only the destination", () => {
  assert.equal(
    createDirectionsUrl(DESTINATION, "ios"),
    "https://maps.apple.com/?daddr=62.3917,17.3088",
  );
});

test("on Android the link is a geo: URI with a pin on the destination", () => {
  assert.equal(
    createDirectionsUrl(DESTINATION, "android"),
    "geo:62.3917,17.3088?q=62.3917,17.3088",
  );
});
