import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import {
  LARGE_DATASETS,
  startRelayStack,
} from "../../dev/testing/relayStack.js";
import { startTcpProxy } from "../../dev/testing/tcpProxy.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";
import { CHANGE_CHANNEL } from "../database/store.js";

let stack;
let instances;
let datasetNames;

/** Starts two instances, each with a subscriber and a proxy of its own in front of PostgreSQL. */
async function startInstances() {
  stack = await startRelayStack({
    scenario: "default",
    deferredDatasets: LARGE_DATASETS,
  });
  instances = [];
  await Promise.all(
    [0, 1].map(async (index) => {
      const instance = { proxy: await startTcpProxy(stack.database.url) };
      instances[index] = instance;
      instance.relay = await stack.startRelay({
        databaseUrl: instance.proxy.url,
      });
      instance.client = await connectPushClient(instance.relay.url, [
        "vma",
        "weather",
      ]);
      datasetNames = await instance.relay.waitForAllDatasets({
        except: LARGE_DATASETS,
      });
    }),
  );
}

function stopInstances() {
  return Promise.all([
    stack.stop(),
    ...instances.map(({ proxy }) => proxy.stop()),
  ]);
}

async function setDatabaseMode(mode) {
  instances.forEach(({ proxy }) => proxy.setMode(mode));
  const expectedValue = mode === "forward" ? 1 : 0;
  for (const { relay } of instances) {
    await waitUntil(
      async () =>
        (await relay.getMetric('relay_database_up{dataset="vma"}')) ===
        expectedValue,
    );
  }
}

/** Moves the next weather poll to a few seconds from now, and waits until each instance knows. */
async function scheduleWeatherPoll() {
  const { query } = stack.database;
  await query(
    "UPDATE datasets SET next_poll_at = now() + interval '4 s', claim_id = NULL WHERE name = 'weather'",
  );
  for (const { relay } of instances) {
    const getQueryCount = () =>
      relay.getMetric('relay_database_queries_total{dataset="weather"}');
    const initialCount = await getQueryCount();
    await waitUntil(async () => {
      await query(`NOTIFY ${CHANGE_CHANNEL}, 'weather'`);
      return (await getQueryCount()) >= initialCount + 2;
    });
  }
}

function waitForDelivery(message) {
  return Promise.all(instances.map(({ client }) => client.waitForVma(message)));
}

async function readStoredVma() {
  const [row] = await stack.database.query(
    "SELECT * FROM datasets WHERE name = 'vma'",
  );
  return row;
}

function waitUntilStored({ identifier }) {
  return waitUntil(async () =>
    (await readStoredVma()).payload.includes(`"vma:${identifier}"`),
  );
}

async function waitForStoredPolls() {
  const { revision } = await readStoredVma();
  await waitUntil(async () => (await readStoredVma()).revision >= revision + 3);
}

function assertNeverRevived(cancel) {
  for (const { client } of instances) {
    const endedStates = client
      .getSnapshots("vma")
      .flatMap(({ items }) => items)
      .filter((item) => item.incidentId === `vma:${cancel.incidents}`)
      .map((item) => item.endedAt !== null);
    assert.deepEqual(
      new Set(endedStates.slice(endedStates.indexOf(true))),
      new Set([true]),
    );
  }
}

for (const [mode, description] of [
  ["stop", "stopped"],
  ["hang", "hanging"],
]) {
  describe(`with PostgreSQL ${description}`, () => {
    let storedAlert;

    before(async () => {
      await startInstances();
      storedAlert = stack.stub.issueVma();
      await waitUntilStored(storedAlert);
      stack.stub.setWeatherWarnings([]);
      await scheduleWeatherPoll();
      await setDatabaseMode(mode);
    });
    after(stopInstances);

    test("the datasets are still served", async () => {
      for (const path of [
        "/health",
        ...datasetNames.map((name) => `/v1/datasets/${name}`),
      ]) {
        const response = await fetch(instances[0].relay.url + path, {
          method: "HEAD",
        });

        assert.equal(response.status, 200, path);
      }
    });

    test("a new VMA and its end reach every subscriber", async () => {
      await waitForDelivery(stack.stub.issueVma());

      const snapshots = await waitForDelivery(stack.stub.endVma());

      assert.deepEqual(
        snapshots.map(({ sourceStatus }) => sourceStatus),
        ["ok", "ok"],
      );
    });

    test("each instance polls the weather itself", async () => {
      for (const { relay } of instances) {
        await waitUntil(
          async () =>
            (await relay.getJson("/v1/topics/weather")).items.length === 0,
        );
      }

      assert.equal(stack.stub.getRequestCount("smhi"), 1 + instances.length);
    });

    test("recovery stores the newer data, and the older data does not revive a cancelled VMA", async () => {
      const cancel = stack.stub.endVma(storedAlert.incidents);
      await waitForDelivery(cancel);
      // Without SR, only the instances' memory knows of the Cancel.
      stack.stub.setFault("sr", "server-error");

      await setDatabaseMode("forward");
      await waitUntilStored(cancel);
      await waitForStoredPolls();

      assertNeverRevived(cancel);
    });
  });
}

describe("with one instance cut off from PostgreSQL", () => {
  before(startInstances);
  after(stopInstances);

  test("a Cancel that only it saw outlives the newer polls of the other", async () => {
    const [isolated, connected] = instances;
    const alert = stack.stub.issueVma();
    await waitForDelivery(alert);
    await waitUntilStored(alert);

    connected.relay.subprocess.kill("SIGSTOP");
    isolated.proxy.setMode("stop");
    const cancel = stack.stub.endVma();
    await isolated.client.waitForVma(cancel);
    isolated.relay.subprocess.kill("SIGSTOP");

    stack.stub.updateState("sr", { alerts: [] });
    connected.relay.subprocess.kill("SIGCONT");
    await waitForStoredPolls();

    stack.stub.setFault("sr", "server-error");
    isolated.proxy.setMode("forward");
    isolated.relay.subprocess.kill("SIGCONT");

    await waitForDelivery(cancel);
    assertNeverRevived(cancel);
  });
});
