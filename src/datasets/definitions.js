import { parseFeedItems } from "@vardkase/domain/feedItem.js";
import { parseFireRiskPayload } from "@vardkase/domain/fireRisk.js";
import { parseShelterRegister } from "@vardkase/domain/shelters/register.js";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "@vardkase/domain/time.js";

function parseItemList(json) {
  return { items: parseFeedItems(json) };
}

/**
 * One row for each dataset of the relay.
 *
 * - `stage`: datasets load in ascending stages, so that warnings never wait for the rest.
 * - `parsePayload(json)`: returns the payload, or throws if `json` is not this dataset.
 * - `topic`: the push topic that carries its items.
 * - `isLarge`: the download reports progress, and the cached file is read only on request.
 */
export const DATASETS = {
  vma: {
    stage: 0,
    intervalMs: MINUTE_MS,
    timeoutMs: 10 * SECOND_MS,
    parsePayload: parseItemList,
    topic: "vma",
  },
  weather: {
    stage: 0,
    intervalMs: 5 * MINUTE_MS,
    timeoutMs: 20 * SECOND_MS,
    parsePayload: parseItemList,
    topic: "weather",
  },
  news: {
    stage: 1,
    intervalMs: MINUTE_MS,
    timeoutMs: 30 * SECOND_MS,
    parsePayload: parseItemList,
  },
  traffic: {
    stage: 1,
    intervalMs: 5 * MINUTE_MS,
    timeoutMs: MINUTE_MS,
    parsePayload: parseItemList,
  },
  police: {
    stage: 1,
    intervalMs: 5 * MINUTE_MS,
    timeoutMs: 30 * SECOND_MS,
    parsePayload: parseItemList,
  },
  "fire-risk": {
    stage: 1,
    intervalMs: HOUR_MS,
    timeoutMs: 30 * SECOND_MS,
    parsePayload: parseFireRiskPayload,
    topic: "burnBan",
  },
  shelters: {
    stage: 2,
    intervalMs: 7 * DAY_MS,
    timeoutMs: 10 * MINUTE_MS,
    parsePayload: parseShelterRegister,
    isLarge: true,
  },
};

export const DATASET_NAMES = Object.keys(DATASETS);

export const DATASET_STAGES = [0, 1, 2].map((stage) =>
  DATASET_NAMES.filter((name) => DATASETS[name].stage === stage),
);

export const WARNING_DATASET_NAMES = DATASET_STAGES[0];

/** The datasets whose items the Feed lists. */
export const FEED_DATASET_NAMES = [
  "vma",
  "weather",
  "news",
  "traffic",
  "police",
];
