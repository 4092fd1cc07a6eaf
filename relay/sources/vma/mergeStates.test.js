import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { DAY_MS } from "@vardkase/domain/time.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createVmaSource } from "./index.js";

const NOW = Date.parse("2027-02-01T12:00:00Z");

describe("merging the VMA states of two instances", () => {
  const stub = useStubServer({ getNow: () => NOW });
  let mergeStates;
  let emptyState;
  let activeState;
  let endedState;

  beforeEach(async () => {
    const { source, poll } = createSourcePoller(createVmaSource, { stub });
    mergeStates = (newerState, olderState, now = NOW) =>
      source.mergeStates({ newerState, olderState, now });
    emptyState = (await poll(NOW)).state;
    stub.issueVma();
    activeState = (await poll(NOW)).state;
    stub.endVma();
    endedState = (await poll(NOW)).state;
  });

  function getLevels({ payload }) {
    return payload.items.map((item) => item.level);
  }

  it("ends a VMA whose Cancel only the older state saw", () => {
    assert.deepEqual(getLevels(mergeStates(activeState, endedState)), ["none"]);
  });

  it("takes over an ended VMA that the newer state never saw", () => {
    assert.deepEqual(getLevels(mergeStates(emptyState, endedState)), ["none"]);
  });

  it("takes over only the Cancel once the ended VMA has expired", () => {
    const { state } = mergeStates(emptyState, endedState, NOW + DAY_MS);
    assert.deepEqual(state.incidents, { ...endedState.incidents, records: [] });
  });

  it("returns null when the older state adds nothing", () => {
    const { state } = mergeStates(emptyState, endedState);
    assert.equal(mergeStates(state, endedState), null);
    assert.equal(mergeStates(endedState, activeState), null);
    assert.equal(mergeStates(emptyState, activeState), null);
  });
});
