import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { authority } from "../../dev/stub/authorities/trafikverket.js";
import { assertFeedItem } from "../../dev/testing/assertFeedItem.js";
import { createTrafficSource } from "../../relay/sources/traffic/index.js";
import { INCLUDED_FIELDS } from "../../relay/sources/traffic/query.js";

const EXPECTED_KINDS_BY_NAME = {
  stockholm: ["closure", "closure"],
  ferries: [],
  accident: [],
};

/** One unknown field would fail every query, so each must be an element of the schema. */
function checkSchema(filePath) {
  const schema = readFileSync(filePath, "utf8");
  const unknownFields = INCLUDED_FIELDS.filter((field) =>
    field.split(".").some((name) => !schema.includes(` name="${name}"`)),
  );
  assert.deepEqual(unknownFields, []);
  return { readCount: INCLUDED_FIELDS.length, skippedCount: 0 };
}

export const sampleCheck = {
  directory: authority.recordings.directory,
  filePattern: /^situations_.*\.json$|\.xsd$/,
  async checkFile({ fileName, filePath, readJson, pollSource }) {
    if (path.extname(fileName) === ".xsd") return checkSchema(filePath);

    const json = readJson();
    const result = await pollSource(createTrafficSource, {
      authority: authority.name,
      state: authority.recordings.createState(json),
      now: authority.recordings.getCaptureTime(json),
    });
    const items = result.payload.items.map(createFeedItem);
    items.forEach(assertFeedItem);
    assert.equal(result.skippedCount, 0, "a recorded situation was malformed");
    const expectedKinds = EXPECTED_KINDS_BY_NAME[fileName.split("_")[1]];
    if (expectedKinds)
      assert.deepEqual(
        items.map((item) => item.kind),
        expectedKinds,
      );
    return result;
  },
};
