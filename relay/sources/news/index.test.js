import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { createPortalRecord } from "../../../dev/stub/data/newsArticles.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createNewsSource } from "./index.js";

const NATIONAL = createPortalRecord({ id: 1, publishedAt: 1000 });
const REGIONAL = createPortalRecord({
  id: 2,
  publishedAt: 2000,
  areas: [["County", "Skåne län"]],
});

describe("the news source", () => {
  const stub = useStubServer();
  let poller;

  beforeEach(() => {
    poller = createSourcePoller(createNewsSource, { stub });
  });

  function pollNews(...news) {
    stub.updateState("krisinformation", { news });
    return poller.poll();
  }

  function getIds({ payload }) {
    return payload.items.map((item) => item.id);
  }

  it("merges the national and regional lists, newest first", async () => {
    assert.deepEqual(getIds(await pollNews(NATIONAL, REGIONAL)), [
      "news:2",
      "news:1",
    ]);
  });

  it("lists an article that is in both lists once", async () => {
    const result = await pollNews(NATIONAL, { ...REGIONAL, identifier: "1" });
    assert.deepEqual(getIds(result), ["news:1"]);
  });

  it("treats each response as the whole list, even an empty one", async () => {
    await pollNews(NATIONAL, REGIONAL);
    assert.deepEqual(getIds(await pollNews()), []);
  });

  it("keeps the articles of the list that answers 304", async () => {
    await pollNews(NATIONAL, REGIONAL);
    assert.deepEqual(getIds(await pollNews(NATIONAL)), ["news:1"]);
  });

  it("detects an edit that does not advance updated", async () => {
    await pollNews(NATIONAL);
    const { payload } = await pollNews({
      ...NATIONAL,
      preamble: "Faran är över.",
    });
    assert.equal(payload.items[0].body, "Faran är över.");
  });

  it("skips, counts and logs a malformed record without an error", async () => {
    const result = await pollNews(NATIONAL, { identifier: "3" });
    assert.deepEqual(getIds(result), ["news:1"]);
    assert.equal(result.skippedCount, 1);
    assert.equal(result.error, undefined);
    assert.match(poller.logs[0][0].firstError, /headline/);
  });

  it("fails on a list without a readable record", async () => {
    await assert.rejects(pollNews({ rubrik: "Ny form" }), /All 1 .* malformed/);
  });
});
