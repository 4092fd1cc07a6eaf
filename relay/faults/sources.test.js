import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { FAULTS } from "../../dev/stub/faults.js";
import { connectPushClient } from "../../dev/testing/pushClient.js";
import { startRelayStack } from "../../dev/testing/relayStack.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";

const AUTHORITIES_BY_DATASET = {
  vma: ["sr"],
  news: ["krisinformation"],
  weather: ["smhi"],
  traffic: ["trafikverket"],
  police: ["police"],
  shelters: ["mcf-shelters"],
  "fire-risk": ["smhi-fire", "mcf-bans"],
};
const OTHER_DATASETS = Object.keys(AUTHORITIES_BY_DATASET).filter(
  (name) => name !== "vma",
);
const STALLING_FAULTS = ["hang", "trickle"];
const IMMEDIATE_FAULTS = Object.keys(FAULTS).filter(
  (fault) => !STALLING_FAULTS.includes(fault),
);
const SHORTEN_TIMEOUTS = [
  "--import",
  import.meta.resolve("../../dev/testing/shortenTimeouts.js"),
];

let stack;
let relay;
let client;

before(async () => {
  stack = await startRelayStack({
    scenario: "default",
    vmaPollIntervalMs: 100,
  });
  relay = await stack.startRelay({ nodeOptions: SHORTEN_TIMEOUTS });
  await relay.waitForAllDatasets();
  await stack.database.deferPolls(OTHER_DATASETS);
  client = await connectPushClient(relay.url, ["vma"]);
});
after(() => stack.stop());

async function readDataset(name) {
  const { status, headers } = await fetch(`${relay.url}/v1/datasets/${name}`, {
    method: "HEAD",
  });
  return {
    status,
    etag: headers.get("etag"),
    sourceStatus: headers.get("x-source-status"),
  };
}

function getFetchedAt(name) {
  return relay
    .getJson("/v1/status")
    .then(({ datasets }) => datasets[name].fetchedAt);
}

function getFailedPollCount(name) {
  return relay.getMetric(`relay_polls_total{dataset="${name}",status="error"}`);
}

/** Starts a poll that meets `fault`. Resolves to a function that waits for it and checks the dataset. */
async function startFaultyPoll(name, fault, options) {
  const { etag } = await readDataset(name);
  const failedPollCount = await getFailedPollCount(name);
  const [authority] = AUTHORITIES_BY_DATASET[name];
  const requestCount = stack.stub.getRequestCount(authority);
  AUTHORITIES_BY_DATASET[name].forEach((authorityName) =>
    stack.stub.setFault(authorityName, fault, options),
  );
  if (name !== "vma") await stack.database.forcePolls([name]);
  await waitUntil(() => stack.stub.getRequestCount(authority) > requestCount);

  return async function assertDataKept() {
    await waitUntil(
      async () => (await getFailedPollCount(name)) > failedPollCount,
    );
    assert.deepEqual(
      await readDataset(name),
      { status: 200, etag, sourceStatus: "error" },
      name,
    );
  };
}

async function assertVmaDelivered() {
  const { sourceStatus } = await client.waitForVma(stack.stub.issueVma());
  assert.equal(sourceStatus, "ok");
}

async function getSecondsToNextPoll(name) {
  const [{ seconds }] = await waitUntil(async () => {
    const rows = await stack.database.query(
      "SELECT extract(epoch FROM next_poll_at - now())::int AS seconds FROM datasets WHERE name = $1 AND claim_id IS NULL",
      [name],
    );
    return rows.length > 0 && rows;
  });
  return seconds;
}

test("the faults cover every dataset", async () => {
  const { datasets } = await relay.getJson("/v1/status");

  assert.deepEqual(
    Object.keys(datasets).sort(),
    Object.keys(AUTHORITIES_BY_DATASET).sort(),
  );
});

describe("vma", () => {
  for (const fault of Object.keys(FAULTS)) {
    test(`${fault}: the data stays with status error, and the next VMA arrives after it`, async () => {
      const assertDataKept = await startFaultyPoll("vma", fault, {
        retryAfterSeconds: 1,
      });
      // The next poll follows a timeout at once, so a stalling fault ends after one request.
      if (STALLING_FAULTS.includes(fault))
        stack.stub.setFault("sr", "server-error");

      await assertDataKept();

      stack.stub.clearFault("sr");
      await assertVmaDelivered();
    });
  }
});

for (const name of OTHER_DATASETS) {
  describe(name, () => {
    let initialFetchedAt;
    before(async () => {
      initialFetchedAt = await getFetchedAt(name);
    });

    for (const fault of IMMEDIATE_FAULTS) {
      test(`${fault}: the data stays with its age and status error, and a VMA arrives`, async () => {
        const assertDataKept = await startFaultyPoll(name, fault, {
          retryAfterSeconds: 3000,
        });

        await assertVmaDelivered();
        await assertDataKept();
        assert.equal(await getFetchedAt(name), initialFetchedAt);
        if (fault === "rate-limit")
          assert.ok((await getSecondsToNextPoll(name)) > 2900);
      });
    }
  });
}

// Together rather than in turn, because each one lasts until a timeout.
for (const fault of STALLING_FAULTS) {
  test(`${fault} in every other source: a VMA arrives before they time out, and their data stays`, async () => {
    const assertions = await Promise.all(
      OTHER_DATASETS.map((name) => startFaultyPoll(name, fault)),
    );

    await assertVmaDelivered();

    for (const name of OTHER_DATASETS) {
      assert.equal(
        await relay.getMetric(`relay_active_polls{dataset="${name}"}`),
        1,
        name,
      );
    }
    for (const assertDataKept of assertions) await assertDataKept();
  });
}

test("every source recovers", async () => {
  Object.values(AUTHORITIES_BY_DATASET).flat().forEach(stack.stub.clearFault);

  await stack.database.forcePolls();

  assert.equal(
    (await relay.waitForAllDatasets()).length,
    OTHER_DATASETS.length + 1,
  );
});
