import { MINUTE_MS } from "@vardkase/domain/time.js";
import { isDatasetFresh, isOlderThanDataset } from "./freshness";

const NOW = Date.parse("2027-01-13T12:00:00Z");

function createDataset({
  minutesAtReply = 0,
  minutesSinceReceipt = 0,
  ...fields
}) {
  const receivedAt = NOW - minutesSinceReceipt * MINUTE_MS;
  const fetchedAt = receivedAt - minutesAtReply * MINUTE_MS;
  return {
    isConfirmed: true,
    receivedAt,
    sentAt: receivedAt,
    fetchedAt,
    ...fields,
  };
}

test.each([
  ["vma", { minutesAtReply: 1, minutesSinceReceipt: 1.9 }, true],
  ["vma", { minutesAtReply: 1, minutesSinceReceipt: 2 }, false],
  ["weather", { minutesAtReply: 14.9 }, true],
  ["weather", { minutesAtReply: 15 }, false],
  ["vma", { minutesAtReply: -1 }, false],
  ["vma", { minutesSinceReceipt: -1 }, false],
  ["vma", { fetchedAt: null }, false],
  ["vma", { isConfirmed: false }, false],
])("%s with %j is fresh: %s", (name, fields, expected) => {
  expect(isDatasetFresh(name, createDataset(fields), NOW)).toBe(expected);
});

test("stored data from far in the relay's future does not block new data", () => {
  const dataset = { changedAt: NOW + 60 * MINUTE_MS };

  expect(isOlderThanDataset({ changedAt: NOW, sentAt: NOW }, dataset)).toBe(
    false,
  );
});

test("a later poll is not older, even if its changedAt stepped back", () => {
  const dataset = { changedAt: NOW - MINUTE_MS, fetchedAt: NOW - MINUTE_MS };
  const metadata = {
    changedAt: NOW - 60 * MINUTE_MS,
    fetchedAt: NOW,
    sentAt: NOW,
  };

  expect(isOlderThanDataset(metadata, dataset)).toBe(false);
});
