import assert from "node:assert/strict";
import { describe, it } from "node:test";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "@vardkase/domain/time.js";
import { useVmaPoller } from "../../../dev/testing/useVmaPoller.js";

describe("the vma source", () => {
  const { stub, clock, pollAfter, getPoller } = useVmaPoller();

  async function pollLevelsAfter(delayMs) {
    const { payload } = await pollAfter(delayMs);
    return payload.items.map((item) => item.level);
  }

  async function publishVma(options) {
    const alert = stub.issueVma(options);
    const { payload } = await pollAfter();
    return { alert, item: payload.items[0] };
  }

  function setAlerts(...alerts) {
    stub.updateState("sr", { alerts });
  }

  it("reads a feed with only a siren test as a success without items", async () => {
    stub.issueVma({ status: "Exercise", geocodes: ["00"] });
    const { payload, error } = await pollAfter();
    assert.deepEqual(payload, { items: [] });
    assert.equal(error, undefined);
  });

  it("reports no change when only the timestamp moves", async () => {
    await publishVma();
    stub.updateState("sr", { timestamp: "2027-02-01T06:00:00+01:00" });
    assert.equal((await pollAfter()).isUnchanged, true);
  });

  it("adds a translation under the same id", async () => {
    const { item } = await publishVma({
      serial: "1",
      englishDescription: null,
    });
    setAlerts();
    const { item: translated } = await publishVma({ serial: "1" });
    assert.equal(translated.id, item.id);
    assert.match(translated.translations.en.body, /go indoors/);
  });

  it("retries at its usual interval", () => {
    assert.equal(getPoller().source.getRetryDelayMs(9), 10 * SECOND_MS);
  });

  it("holds active and ended VMAs in its topic until they expire", async () => {
    await publishVma();
    stub.endVma();
    stub.issueVma();
    const { payload } = await pollAfter();
    const { selectItems } = getPoller().source.topic;
    assert.equal(selectItems(payload, clock.now).length, 2);
    assert.equal(selectItems(payload, clock.now + 12 * HOUR_MS).length, 1);
  });

  describe("on an Update", () => {
    async function publishUpdate(fields) {
      const { alert, item } = await publishVma();
      setAlerts();
      const { item: updatedItem } = await publishVma({
        msgType: "Update",
        incidents: alert.incidents,
        references: `sender,${alert.identifier},${alert.sent}`,
        ...fields,
      });
      return { alert, item, updatedItem };
    }

    for (const fields of [{}, { incidents: null }]) {
      it(`gives the incident a new id, given ${JSON.stringify(fields)}`, async () => {
        const { item, updatedItem } = await publishUpdate(fields);
        assert.notEqual(updatedItem.id, item.id);
        assert.equal(updatedItem.incidentId, item.incidentId);
        assert.equal(updatedItem.publishedAt, item.publishedAt);
        assert.deepEqual(await pollLevelsAfter(), ["vma"]);
      });
    }

    it("ignores a response that steps back to the Alert", async () => {
      const { alert, updatedItem } = await publishUpdate();
      setAlerts(alert);
      assert.deepEqual((await pollAfter()).payload.items, [updatedItem]);
    });
  });

  describe("on a Cancel", () => {
    it("ends the incident at once and keeps its text and areas", async () => {
      const { item } = await publishVma();
      const cancel = stub.endVma();
      const [ended] = (await pollAfter()).payload.items;
      assert.equal(ended.id, `vma:${cancel.identifier}`);
      assert.equal(ended.level, "none");
      assert.equal(Date.parse(ended.endedAt), Date.parse(cancel.sent));
      assert.deepEqual(
        [ended.incidentId, ended.body, ended.areas],
        [item.incidentId, item.body, item.areas],
      );
    });

    it("keeps the ended item for 12 hours, also without the Cancel", async () => {
      await publishVma();
      stub.endVma();
      await pollAfter(0);
      setAlerts();
      assert.deepEqual(await pollLevelsAfter(12 * HOUR_MS - 1), ["none"]);
      assert.deepEqual(await pollLevelsAfter(1), []);
    });

    it("never revives the incident when its Alert returns", async () => {
      const { alert } = await publishVma();
      stub.endVma();
      await pollAfter();
      setAlerts(alert);
      assert.deepEqual(await pollLevelsAfter(), ["none"]);
      assert.deepEqual(await pollLevelsAfter(2 * DAY_MS), []);
    });

    it("remembers a Cancel that arrives before its Alert", async () => {
      const alert = stub.issueVma();
      stub.endVma();
      assert.deepEqual(await pollLevelsAfter(), []);
      setAlerts(alert);
      assert.deepEqual(await pollLevelsAfter(), ["none"]);
    });

    it("publishes a correction with the same text as a new incident", async () => {
      await publishVma();
      stub.endVma();
      await pollAfter(3 * MINUTE_MS);
      stub.issueVma();
      assert.deepEqual(await pollLevelsAfter(), ["vma", "none"]);
    });
  });

  describe("when an Alert disappears without a Cancel", () => {
    async function publishAndRemoveVma() {
      const result = await publishVma();
      setAlerts();
      await pollAfter();
      return result;
    }

    it("removes it silently after 2 minutes of 304 replies", async () => {
      await publishAndRemoveVma();
      assert.deepEqual(await pollLevelsAfter(2 * MINUTE_MS - 1), ["vma"]);
      assert.deepEqual(await pollLevelsAfter(1), []);
    });

    it("does not count the time of failed polls", async () => {
      await publishAndRemoveVma();
      stub.setFault("sr", "server-error");
      await pollAfter(5 * MINUTE_MS);
      stub.clearFault("sr");
      assert.deepEqual(await pollLevelsAfter(5 * MINUTE_MS), ["vma"]);
      assert.deepEqual(await pollLevelsAfter(2 * MINUTE_MS), []);
    });

    it("restores it under its id when it reappears", async () => {
      const { alert, item } = await publishAndRemoveVma();
      await pollAfter(3 * MINUTE_MS);
      setAlerts(alert);
      assert.deepEqual((await pollAfter()).payload.items, [item]);
    });
  });

  describe("with a malformed record", () => {
    it("publishes the other records and reports an error", async () => {
      setAlerts({ status: "Actual" });
      stub.issueVma();
      const { payload, skippedCount, error } = await pollAfter();
      assert.equal(payload.items.length, 1);
      assert.equal(skippedCount, 1);
      assert.match(error.message, /1 malformed records/);
    });

    it("removes nothing and still reports the error after a 304", async () => {
      const { alert } = await publishVma();
      setAlerts({ ...alert, info: null }, { status: "Test" });
      stub.updateState("krisinformation", { vmas: [] });
      await pollAfter();
      const { isUnchanged, error } = await pollAfter(10 * MINUTE_MS);
      assert.equal(isUnchanged, true);
      assert.ok(error);
    });

    it("has no payload if that could be the only warning", async () => {
      setAlerts({ status: "Actual" }, { status: "Test" });
      assert.equal((await pollAfter()).payload, null);
    });
  });

  it("makes no request to SR before its Retry-After has passed", async () => {
    stub.setFault("sr", "rate-limit", { retryAfterSeconds: 30 });
    await pollAfter();
    stub.clearFault("sr");
    const requestCount = stub.getRequestCount("sr");
    assert.match(
      (await pollAfter(29 * SECOND_MS)).error.message,
      /Retry-After/,
    );
    assert.equal(stub.getRequestCount("sr"), requestCount);
    assert.equal((await pollAfter(SECOND_MS)).error, undefined);
  });
});
