import assert from "node:assert/strict";
import { isActiveWarning } from "@vardkase/domain/feedItem.js";
import { authority } from "../../dev/stub/authorities/sr.js";
import { createVmaSource } from "../../relay/sources/vma/index.js";

// Files named "<incident>-<n>-<message types>.json" are successive polls.
const SEQUENCE_SUFFIX_PATTERN = /-\d-[a-z-]+\.json$/;

function getLiveIncidents(alerts) {
  const messages = alerts.filter(({ status }) => status === "Actual");
  const incidents = new Set(messages.map((message) => message.incidents));
  for (const message of messages) {
    if (message.msgType === "Cancel") incidents.delete(message.incidents);
  }
  return incidents;
}

export const sampleCheck = {
  directory: authority.recordings.directory,
  filePattern: /\.json$/,
  async checkFile({ fileName, readJson, pollSource }) {
    const json = readJson();
    const now = authority.recordings.getCaptureTime(json);
    const result = await pollSource(createVmaSource, {
      authority: authority.name,
      state: { alerts: json.alerts },
      now,
      sequence: fileName.replace(SEQUENCE_SUFFIX_PATTERN, ""),
    });
    assert.equal(
      result.payload.items.filter((item) => isActiveWarning(item, now)).length,
      getLiveIncidents(json.alerts).size,
      "active VMAs differ from the Actual incidents without a Cancel",
    );
    return result;
  },
};
