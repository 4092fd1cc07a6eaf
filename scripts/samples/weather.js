import assert from "node:assert/strict";
import { authority } from "../../dev/stub/authorities/smhi.js";
import { createWeatherSource } from "../../relay/sources/weather/index.js";

export const sampleCheck = {
  directory: authority.recordings.directory,
  filePattern: /^warning-.*\.json$/,
  async checkFile({ readJson, pollSource }) {
    const warnings = readJson();
    const result = await pollSource(createWeatherSource, {
      authority: authority.name,
      state: { warnings },
      now: authority.recordings.getCaptureTime(warnings),
    });
    assert.ok(
      result.payload.items.every((item) => item.geometry !== null),
      "a recorded geometry was unusable",
    );
    return result;
  },
};
