import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createWeatherSource } from "./index.js";

const MALFORMED = { id: 9, warningLevel: null };

describe("the weather source", () => {
  const stub = useStubServer();
  let poller;

  beforeEach(() => {
    poller = createSourcePoller(createWeatherSource, { stub });
  });

  function pollWarnings(...optionsList) {
    stub.setWeatherWarnings(optionsList);
    return poller.poll();
  }

  function getIds(items) {
    return items.map((item) => item.id);
  }

  it("removes a warning as soon as it disappears", async () => {
    await pollWarnings({ id: 1 }, { id: 2 });
    const { payload } = await pollWarnings({ id: 2 });
    assert.deepEqual(getIds(payload.items), ["smhi:2:10002:orange"]);
  });

  it("reads an empty array as no warnings", async () => {
    await pollWarnings({ id: 1 });
    const { payload, error } = await pollWarnings();
    assert.deepEqual([payload, error], [{ items: [] }, undefined]);
  });

  it("publishes the readable warnings and removes none beside a malformed one", async () => {
    await pollWarnings({ id: 1 }, { id: 2 });
    const result = await pollWarnings({ id: 2, level: "red" }, MALFORMED);
    assert.deepEqual(getIds(result.payload.items), [
      "smhi:1:10001:orange",
      "smhi:2:10002:red",
    ]);
    assert.equal(result.skippedCount, 1);
    assert.match(result.error.message, /1 weather records are malformed/);
  });

  it("keeps reporting a malformed response that has not changed", async () => {
    await pollWarnings({ id: 1 }, MALFORMED);
    assert.ok((await poller.poll()).error);
  });

  it("downloads again after the relay changes boundaries", async () => {
    const { state } = await pollWarnings({ id: 1 });
    const previous = {
      payload: { items: [] },
      state: { ...state, boundarySource: "other" },
    };
    const { payload } = await poller.poll(Date.now(), previous);
    assert.equal(payload.items.length, 1);
  });

  it("intersects only the areas that changed since the previous poll", async (t) => {
    const findIntersectingCodes = t.mock.fn((geometry, codes) => [codes[0]]);
    const boundaries = { boundarySource: "official", findIntersectingCodes };
    poller = createSourcePoller(createWeatherSource, { stub, boundaries });
    await pollWarnings({ id: 1 });
    const { payload } = await pollWarnings(
      { id: 1, level: "red" },
      { id: 2, areaIds: [9] },
    );
    assert.deepEqual(
      payload.items.map((item) => item.areas),
      [["2260"], ["0980"]],
    );
    assert.equal(findIntersectingCodes.mock.callCount(), 2);
  });

  it("holds only current and upcoming coloured warnings on land in its topic", async () => {
    const { payload } = await pollWarnings(
      { id: 1, level: "yellow", pushNotice: false },
      { id: 2, startsInHours: 40, endsInHours: 50 },
      { id: 3, level: "none", pushNotice: true },
      { id: 4, areaIds: [43] },
      { id: 5, endsInHours: -1 },
    );
    assert.equal(payload.items.length, 5);
    assert.deepEqual(
      getIds(poller.source.topic.selectItems(payload, Date.now())),
      ["smhi:1:10001:yellow", "smhi:2:10002:orange"],
    );
  });

  it("changes its topic when a warning gains a municipality", async () => {
    await pollWarnings({ areaIds: [22], geometry: null });
    const { payload } = await pollWarnings({
      areaIds: [22, 9],
      geometry: null,
    });
    const [item] = poller.source.topic.selectItems(payload, Date.now());
    assert.ok(item.areas.includes("0980"));
  });
});
