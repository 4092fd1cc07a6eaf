import assert from "node:assert/strict";
import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { authority } from "../../dev/stub/authorities/police.js";
import { assertFeedItem } from "../../dev/testing/assertFeedItem.js";
import { createPoliceSource } from "../../relay/sources/police/index.js";

export const sampleCheck = {
  directory: authority.recordings.directory,
  filePattern: /^events-.*\.json$/,
  async checkFile({ readJson, pollSource }) {
    const events = readJson();
    const poll = pollSource(createPoliceSource, {
      authority: authority.name,
      state: { events },
      now: authority.recordings.getCaptureTime(events) ?? Date.now(),
    });
    if (events.length === 0) {
      await assert.rejects(poll, /returned \[\]/);
      return { readCount: 0, skippedCount: 0 };
    }

    const result = await poll;
    assert.equal(result.skippedCount, 0, "a recorded event was malformed");
    for (const item of result.payload.items.map(createFeedItem)) {
      assertFeedItem(item);
      assert.ok(item.areas.length > 0, `${item.id} has no area`);
      assert.doesNotMatch(
        item.title + item.body,
        /&\w+;/,
        `${item.id} has an undecoded entity`,
      );
    }
    return result;
  },
};
