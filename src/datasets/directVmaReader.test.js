import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { SR_VMA_URL } from "../../dev/services/fixtureRelay";
import { createVma, getIsoTime } from "../../dev/testing/fixtures";
import { advanceTime, startRuntime } from "../../dev/testing/startRuntime";
import { getVmaItems } from "./vmaItems";

const READ_INTERVAL_MS = MINUTE_MS + 5 * SECOND_MS;

let services;
let runtime;

beforeEach(() => {
  services = createFakeServices();
});

function createMessage(fields) {
  return {
    incidents: "incident-1",
    status: "Actual",
    scope: "Public",
    sent: getIsoTime(),
    ...fields,
  };
}

function createAlert() {
  const area = [
    {
      areaDesc: "Sundsvall",
      geocode: [{ valueName: "Kommun", value: "2281" }],
    },
  ];
  const info = [
    { language: "sv-SE", event: "VMA", description: "Gå inomhus.", area },
  ];
  return createMessage({ identifier: "alert-1", msgType: "Alert", info });
}

const createCancel = () =>
  createMessage({ identifier: "cancel-1", msgType: "Cancel", info: null });
const getSrRequests = () =>
  services.relay.requests.filter(({ url }) => url === SR_VMA_URL);

function setSrAlerts(alerts) {
  services.relay.jsonByUrl[SR_VMA_URL] = { alerts };
}

function getLevels() {
  const { vma, directVmaFeed } = runtime.stores.datasets.getState();
  return getVmaItems(vma, directVmaFeed).map((item) => item.level);
}

/** Starts the app on what the relay has, then cuts the relay off until SR has been read once. */
async function loseRelay(srAlerts) {
  runtime = await startRuntime(services);
  setSrAlerts(srAlerts);
  services.relay.fault = "unreachable";
  await advanceTime(READ_INTERVAL_MS);
}

test("does not read Sveriges Radio while the relay answers", async () => {
  await startRuntime(services);
  await advanceTime(5 * MINUTE_MS);

  expect(getSrRequests()).toEqual([]);
});

test("reads Sveriges Radio once a minute while the relay is unreachable", async () => {
  await loseRelay([]);
  await advanceTime(3 * READ_INTERVAL_MS);

  expect(getSrRequests()).toHaveLength(4);
});

test("shows a VMA issued while the relay is unreachable", async () => {
  await loseRelay([createAlert()]);

  expect(getLevels()).toEqual(["vma"]);
});

test("a Cancel ends a VMA that came from the relay", async () => {
  services.relay.setItems("vma", [createVma()]);
  await loseRelay([createCancel()]);

  expect(getLevels()).toEqual(["none"]);
});

test("a Cancel ends a VMA that came from Sveriges Radio", async () => {
  await loseRelay([createAlert()]);
  setSrAlerts([createCancel()]);
  await advanceTime(READ_INTERVAL_MS);

  expect(getLevels()).toEqual(["none"]);
});

test("a VMA that leaves the feed without a Cancel stays for 2 minutes", async () => {
  await loseRelay([createAlert()]);
  setSrAlerts([]);

  await advanceTime(READ_INTERVAL_MS);
  expect(getLevels()).toEqual(["vma"]);
  await advanceTime(2 * READ_INTERVAL_MS);
  expect(getLevels()).toEqual([]);
});

test("a failed read keeps the VMA", async () => {
  await loseRelay([createAlert()]);
  services.relay.jsonByUrl[SR_VMA_URL] = { error: "unavailable" };
  await advanceTime(5 * READ_INTERVAL_MS);

  expect(getLevels()).toEqual(["vma"]);
});

test("a relay that returns with older data does not hide the VMA", async () => {
  const lastRelayPollAt = Date.now();
  await loseRelay([createAlert()]);
  services.relay.failSource("vma", lastRelayPollAt);
  services.relay.fault = null;
  await advanceTime(5 * MINUTE_MS);

  expect(getLevels()).toEqual(["vma"]);
});

test("a read on a clock that is an hour fast does not hide a later VMA from the relay", async () => {
  services.relay.clockOffsetMs = -HOUR_MS;
  services.relay.fault = "unreachable";
  setSrAlerts([]);
  runtime = await startRuntime(services);
  await advanceTime(10 * SECOND_MS);
  services.relay.fault = null;
  services.relay.setItems("vma", [createVma()]);
  await advanceTime(MINUTE_MS);

  expect(getLevels()).toEqual(["vma"]);
});
