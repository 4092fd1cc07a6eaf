import assert from "node:assert/strict";
import { authority } from "../../dev/stub/authorities/krisinformation.js";
import { createNewsSource } from "../../relay/sources/news/index.js";

export const sampleCheck = {
  directory: authority.recordings.directory,
  // The directory also holds responses of /notices, which the relay does not read.
  filePattern: /^news-.*\.json$/,
  async checkFile({ readJson, pollSource }) {
    const news = readJson();
    const result = await pollSource(createNewsSource, {
      authority: authority.name,
      state: { news },
      now: authority.recordings.getCaptureTime(news),
    });
    assert.equal(result.skippedCount, 0, "recorded articles were skipped");
    return result;
  },
};
