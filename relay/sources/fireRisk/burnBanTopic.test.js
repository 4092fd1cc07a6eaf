import assert from "node:assert/strict";
import test, { beforeEach } from "node:test";
import { DAY_MS } from "@vardkase/domain/time.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import { SUNDSVALL } from "../../../dev/testing/fixtures.js";
import { useFireRiskPoller } from "../../../dev/testing/useFireRiskPoller.js";

const { stub, clock, pollAfter, getPoller } = useFireRiskPoller();

// The topic does not depend on the forecast, and each grid costs a worker thread.
beforeEach(() => stub.setFault("smhi-fire", "server-error"));

async function pollItems(delayMs) {
  return (await pollAfter(delayMs)).payload.items;
}

async function pollStatus(status) {
  stub.setBurnBan({ status });
  return pollItems();
}

test("the first load has no items, although there are bans", async () => {
  assert.deepEqual(await pollStatus("Eldningsförbud"), []);
});

test("a ban that begins is an item with the authority's text, for 24 hours", async () => {
  await pollItems();
  stub.setBurnBan({ description: "Elda inte <här> & där." });
  const [item] = await pollItems();

  assertFeedItem(item);
  assert.deepEqual(
    [item.source, item.kind, item.level, item.areas],
    ["fire", "burnBan", "none", [SUNDSVALL]],
  );
  assert.equal(item.title, "Eldningsförbud");
  assert.equal(item.body, "Elda inte <här> & där.");
  assert.equal(Date.parse(item.validTo), clock.now + DAY_MS);
});

test("each change replaces the municipality's item with a new id of the same incident", async () => {
  await pollItems();
  const items = [
    ...(await pollStatus("Eldningsförbud")),
    ...(await pollStatus("Skärpt eldningsförbud")),
    ...(await pollStatus("Inget eldningsförbud")),
    ...(await pollStatus("Eldningsförbud")),
  ];

  assert.deepEqual(
    items.map((item) => item.burnBan),
    ["ban", "ban", "none", "ban"],
  );
  assert.equal(new Set(items.map((item) => item.id)).size, 4);
  assert.equal(new Set(items.map((item) => item.incidentId)).size, 1);
});

test("an item keeps its id while the ban lasts", async () => {
  await pollItems();
  const items = await pollStatus("Eldningsförbud");

  assert.deepEqual(await pollItems(), items);
});

test("other case and spacing in the status text is no change", async () => {
  await pollStatus("Eldningsförbud");

  assert.deepEqual(await pollStatus(" ELDNINGSFÖRBUD "), []);
});

test("a status that becomes unknown and returns is no change", async () => {
  await pollStatus("Eldningsförbud");

  assert.deepEqual(await pollStatus("Uppgift saknas"), []);
  assert.deepEqual(await pollStatus("Eldningsförbud"), []);
});

test("a ban that ends while its status is unknown is a change", async () => {
  await pollStatus("Eldningsförbud");
  await pollStatus("Uppgift saknas");
  const [item] = await pollStatus("Inget eldningsförbud");

  assert.equal(item.burnBan, "none");
});

test("a new ban where the layer has had no row is a change", async () => {
  stub.updateState("mcf-bans", { rows: [] });
  await pollItems();

  assert.equal((await pollStatus("Eldningsförbud")).length, 1);
});

test("old bans in rows that the first load lacked are no change", async () => {
  stub.updateState("mcf-bans", { rows: [] });
  await pollItems();
  stub.setScenario("default");
  stub.setFault("smhi-fire", "server-error");

  assert.deepEqual(await pollItems(), []);
});

test("an item leaves the topic after 24 hours, without a poll", async () => {
  await pollItems();
  stub.setBurnBan();
  const { payload } = await pollAfter();
  const { selectItems } = getPoller().source.topic;

  assert.equal(selectItems(payload, clock.now + DAY_MS - 1).length, 1);
  assert.equal(selectItems(payload, clock.now + DAY_MS).length, 0);
});

test("an item leaves the payload after 24 hours", async () => {
  await pollItems();
  await pollStatus("Eldningsförbud");

  assert.deepEqual(await pollItems(DAY_MS), []);
});
