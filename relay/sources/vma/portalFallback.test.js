import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { DAY_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { createPortalRecord } from "../../../dev/stub/data/newsArticles.js";
import { useVmaPoller } from "../../../dev/testing/useVmaPoller.js";

const TEXT = "Det brinner i hamnen. Gå inomhus och stäng dörrar och fönster.";

describe("the VMA fallback to Krisinformation.se", () => {
  const { stub, clock, pollAfter } = useVmaPoller();

  async function pollItemsAfter(delayMs) {
    return (await pollAfter(delayMs)).payload.items;
  }

  /** Lets SR succeed once and then fail for a minute, so that the next poll reads the portal. */
  async function startSrOutage(fault = "server-error") {
    await pollAfter();
    stub.setFault("sr", fault);
    await pollAfter();
    clock.now += MINUTE_MS;
  }

  function setPortalVma(fields) {
    const record = createPortalRecord({
      publishedAt: clock.now,
      headline: "Viktigt meddelande till allmänheten",
      paragraphs: [TEXT],
      areas: [["Municipality", "Sundsvalls kommun"]],
      ...fields,
    });
    stub.updateState("krisinformation", { vmas: [record] });
  }

  function getPortalRequestCount() {
    return stub.getRequestCount("krisinformation", "/v3/vmas");
  }

  it("starts after SR has failed for 60 s", async () => {
    const requestCount = getPortalRequestCount();
    stub.setFault("sr", "server-error");
    await pollAfter();
    await pollAfter(MINUTE_MS - 1);
    assert.equal(getPortalRequestCount(), requestCount);
    await pollAfter(1);
    assert.ok(getPortalRequestCount() > requestCount);
  });

  it("publishes the text of a cancelled VMA that the portal issues again later", async () => {
    stub.issueVma({ description: TEXT });
    await pollAfter();
    stub.endVma();
    await startSrOutage();
    setPortalVma();

    const items = await pollItemsAfter();

    assert.deepEqual(
      items.map(({ level }) => level),
      ["vma", "none"],
    );
  });

  it("stops at SR's next success", async () => {
    await startSrOutage();
    await pollAfter();
    const requestCount = getPortalRequestCount();
    stub.clearFault("sr");
    await pollAfter();
    assert.equal(getPortalRequestCount(), requestCount);
  });

  it("publishes an attributed VMA and still reports SR's error", async () => {
    await startSrOutage();
    setPortalVma();
    const { payload, error } = await pollAfter();
    const [{ kind, level, publisher, body, areas }] = payload.items;
    assert.deepEqual(
      { kind, level, publisher, body, areas },
      {
        kind: "vma",
        level: "vma",
        publisher: "krisinformation",
        body: TEXT,
        areas: ["2281"],
      },
    );
    assert.match(error.message, /HTTP 500/);
  });

  it("keeps running during SR's Retry-After", async () => {
    await startSrOutage("rate-limit");
    setPortalVma();
    const { payload, error } = await pollAfter();
    assert.equal(payload.items.length, 1);
    assert.equal(error.retryAfterMs, undefined);
  });

  it("never claims no warnings from the portal alone", async () => {
    stub.setFault("sr", "server-error");
    await pollAfter();
    assert.equal((await pollAfter(MINUTE_MS)).payload, null);
  });

  it("is nationwide if the portal names only Sverige", async () => {
    await startSrOutage();
    setPortalVma({ areas: [["Country", "Sverige"]] });
    assert.equal((await pollItemsAfter())[0].isNationwide, true);
  });

  for (const areas of [[], [["PoI", "Tunadal"]]]) {
    it(`is not nationwide for the areas ${JSON.stringify(areas)}`, async () => {
      await startSrOutage();
      setPortalVma({ areas });
      assert.equal((await pollItemsAfter())[0].isNationwide, false);
    });
  }

  it("ignores a test VMA", async () => {
    await startSrOutage();
    setPortalVma({ isTest: true });
    assert.deepEqual(await pollItemsAfter(), []);
  });

  it("removes its own VMA after 2 minutes of absence, but not SR's", async () => {
    const alert = stub.issueVma();
    await startSrOutage();
    setPortalVma();
    assert.equal((await pollItemsAfter()).length, 2);
    stub.updateState("krisinformation", { vmas: [] });
    await pollAfter();
    const items = await pollItemsAfter(2 * MINUTE_MS);
    assert.deepEqual(
      items.map((item) => item.id),
      [`vma:${alert.identifier}`],
    );
  });

  it("keeps its VMA while the portal fails too", async () => {
    await startSrOutage();
    setPortalVma();
    const items = await pollItemsAfter();
    stub.setFault("krisinformation", "html");
    await pollAfter();
    assert.deepEqual(await pollItemsAfter(10 * MINUTE_MS), items);
  });

  describe("for an incident known from SR", () => {
    beforeEach(async () => {
      stub.issueVma({
        serial: "1",
        description: `Viktigt meddelande till allmänheten.\r\n\r\n${TEXT}\r\n\r\nLyssna på P4.`,
      });
      await pollAfter();
    });

    const repetitions = [
      {},
      { identifier: "SRCAP1", paragraphs: ["Annan text"] },
      { identifier: "SRVMA1", paragraphs: ["Annan text"] },
    ];
    for (const fields of repetitions) {
      it(`adds nothing, given ${JSON.stringify(fields)}`, async () => {
        await startSrOutage();
        setPortalVma(fields);
        assert.equal((await pollAfter()).isUnchanged, true);
      });
    }

    it("publishes the same text for another town", async () => {
      await startSrOutage();
      setPortalVma({ areas: [["Municipality", "Malmö stad"]] });
      assert.equal((await pollItemsAfter()).length, 2);
    });

    it("does not revive it after a Cancel", async () => {
      setPortalVma();
      stub.endVma();
      await startSrOutage();
      assert.deepEqual(
        (await pollItemsAfter()).map((item) => item.level),
        ["none"],
      );
      assert.deepEqual(await pollItemsAfter(DAY_MS), []);
    });

    it("publishes the same text as a new warning a day after the Cancel", async () => {
      stub.endVma();
      await startSrOutage();
      clock.now += DAY_MS;
      setPortalVma();
      assert.equal((await pollItemsAfter())[0].level, "vma");
    });
  });

  describe("when SR returns after the portal published first", () => {
    let alert;
    let portalItem;

    beforeEach(async () => {
      await startSrOutage();
      alert = stub.issueVma();
      [portalItem] = await pollItemsAfter();
      stub.clearFault("sr");
    });

    it("takes SR's content under the ids that have already notified", async () => {
      await pollAfter();
      const [item, ...otherItems] = await pollItemsAfter(5 * MINUTE_MS);
      assert.deepEqual(otherItems, []);
      assert.equal(item.id, portalItem.id);
      assert.equal(item.incidentId, portalItem.incidentId);
      assert.equal(item.body, alert.info[0].description);
      assert.equal(item.publisher, undefined);
    });

    it("ends that item on SR's Cancel", async () => {
      await pollAfter();
      stub.endVma();
      const [item] = await pollItemsAfter();
      assert.deepEqual(
        [item.incidentId, item.level],
        [portalItem.incidentId, "none"],
      );
    });

    it("gives SR's Update a new id", async () => {
      await pollAfter();
      const update = stub.issueVma({
        msgType: "Update",
        incidents: alert.incidents,
      });
      const [item] = await pollItemsAfter();
      assert.equal(item.id, `vma:${update.identifier}`);
      assert.equal(item.incidentId, portalItem.incidentId);
    });

    it("removes the item after 2 minutes if SR does not list it", async () => {
      stub.updateState("sr", { alerts: [] });
      assert.deepEqual(await pollItemsAfter(), [portalItem]);
      assert.deepEqual(await pollItemsAfter(2 * MINUTE_MS), []);
    });

    it("gives a later Alert with the same text its own id", async () => {
      stub.endVma();
      await pollAfter();
      await pollAfter(2 * MINUTE_MS);
      const laterAlert = stub.issueVma();
      assert.equal(
        (await pollItemsAfter())[0].id,
        `vma:${laterAlert.identifier}`,
      );
    });
  });
});
