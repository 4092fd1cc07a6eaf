import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import {
  LARGE_DATASETS,
  startRelayStack,
} from "../../dev/testing/relayStack.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";

const VMA_POLL_INTERVAL_MS = 400;

let stack;
let relays;
let clients;
let datasetNames;

before(async () => {
  stack = await startRelayStack({ vmaPollIntervalMs: VMA_POLL_INTERVAL_MS });
  relays = await Promise.all([1, 2, 3].map(() => stack.startRelay()));
  clients = await Promise.all(
    relays.map(({ url }) => connectPushClient(url, ["vma"])),
  );
  // Loading LARGE_DATASETS can outlast the 60 s interval of news and weather.
  await relays[0].waitForAllDatasets({ except: LARGE_DATASETS });
  await stack.database.deferPolls(["news", "weather"]);
  [datasetNames] = await Promise.all(
    relays.map((relay) => relay.waitForAllDatasets()),
  );
});
after(() => stack.stop());

function getMetricValues(series) {
  return Promise.all(relays.map((relay) => relay.getMetric(series)));
}

function waitForSrRequests(additionalCount) {
  const expectedCount = stack.stub.getRequestCount("sr") + additionalCount;
  return waitUntil(() => stack.stub.getRequestCount("sr") >= expectedCount);
}

test("three instances that start together poll each slow source once", async () => {
  for (const name of datasetNames.filter(
    (datasetName) => datasetName !== "vma",
  )) {
    const pollCounts = await getMetricValues(
      `relay_polls_total{dataset="${name}",status="ok"}`,
    );

    assert.deepEqual(pollCounts.sort(), [0, 0, 1], name);
  }
});

test("three instances poll VMAs at most once for each interval", async () => {
  await waitForSrRequests(1);
  const startedAt = performance.now();

  await waitForSrRequests(8);

  // Two intervals allow for a late first request. Three pollers would take under three in all.
  assert.ok(performance.now() - startedAt > 6 * VMA_POLL_INTERVAL_MS);
});

test("every instance's subscriber gets a VMA and its end, with the same changedAt", async () => {
  for (const createMessage of [stack.stub.issueVma, stack.stub.endVma]) {
    const message = createMessage();

    const snapshots = await Promise.all(
      clients.map((client) => client.waitForVma(message)),
    );

    assert.equal(new Set(snapshots.map(({ changedAt }) => changedAt)).size, 1);
  }
});

test("another instance takes over from one that is killed during its poll, with nothing lost", async () => {
  const earlierAlert = stack.stub.issueVma();
  await Promise.all(clients.map((client) => client.waitForVma(earlierAlert)));
  stack.stub.setFault("sr", "hang");
  await waitForSrRequests(1);
  const activePollCounts = await getMetricValues(
    'relay_active_polls{dataset="vma"}',
  );
  const pollerIndex = activePollCounts.indexOf(1);

  await relays[pollerIndex].kill();
  // The Cancel has no text, so only the stored state can supply it.
  const cancel = stack.stub.endVma();
  const alert = stack.stub.issueVma();
  stack.stub.clearFault("sr");

  for (const client of clients.toSpliced(pollerIndex, 1)) {
    const { items } = await client.waitForVma(alert);
    const endedItem = items.find(({ id }) => id === `vma:${cancel.identifier}`);
    assert.equal(endedItem.body, earlierAlert.info[0].description);
  }
});
