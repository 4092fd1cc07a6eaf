import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import {
  findShelterById,
  getShelterId,
  parseShelterRegister,
} from "@vardkase/domain/shelters/register.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { authority } from "../../../dev/stub/authorities/mcfShelters.js";
import {
  FULL_SHELTER_COUNT,
  generateShelters,
} from "../../../dev/stub/data/generateShelters.js";
import { listShelters } from "../../../dev/testing/shelterFixtures.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createSheltersSource } from "./index.js";

const NOON = Date.parse("2027-01-11T12:00:00Z");
const SHELTERS = generateShelters({ count: 1000 });
const RESTRICTED_ID = SHELTERS.find((shelter) => shelter.isRestricted).id;
const { MCF_SHELTERS_URL: REGISTER_PATH, MCF_SHELTER_STATUS_URL: STATUS_PATH } =
  authority.urlVariables;

const stub = useStubServer();
const updateStub = (state) => stub.updateState(authority.name, state);
const failStatus = (fault) =>
  stub.setFault(authority.name, fault, { path: STATUS_PATH });
const isRestricted = (payload, id) =>
  findShelterById(parseShelterRegister(payload), id).isRestricted;

beforeEach(() => updateStub({ shelters: SHELTERS, maxRecordCount: 300 }));

/** A poller for the small register of these tests. */
function createPoller() {
  const environment = { ...stub.environment, SHELTER_MIN_ROW_COUNT: "900" };
  return createSourcePoller(createSheltersSource, { stub: { environment } });
}

async function createPollerWithRegister() {
  const poller = createPoller();
  await poller.poll(NOON - 7 * DAY_MS);
  return poller;
}

test("the full-size register is published with its restrictions, even during the nightly refill", async () => {
  updateStub({ shelters: null, maxRecordCount: 2000 });
  const { poll, source } = createSourcePoller(createSheltersSource, { stub });

  const { payload, error } = await poll(Date.parse("2027-01-11T23:50:00Z"));

  assert.equal(error, undefined);
  assert.equal(source.countItems(payload), FULL_SHELTER_COUNT);
  assert.deepEqual(
    payload.restrictedRowIndices
      .map((rowIndex) => getShelterId(payload, rowIndex))
      .sort(),
    generateShelters()
      .filter((shelter) => shelter.isRestricted)
      .map(({ id }) => id),
  );
});

test("by default a register under 60,000 rows is refused", async () => {
  const { poll } = createSourcePoller(createSheltersSource, { stub });

  await assert.rejects(
    poll(NOON),
    /1000 rows, fewer than SHELTER_MIN_ROW_COUNT \(60000\)/,
  );
});

test("paging continues after a page that the server has cut short", async () => {
  const { payload } = await createPoller().poll(NOON);

  assert.deepEqual(
    listShelters(parseShelterRegister(payload))
      .map(({ id }) => id)
      .sort(),
    SHELTERS.map(({ id }) => id),
  );
});

test("an error object with HTTP 200 on a later page fails the download", async () => {
  updateStub({ failingOffset: 900 });

  await assert.rejects(createPoller().poll(NOON), /page at resultOffset 900/);
});

test("paging that never ends is abandoned", async () => {
  updateStub({ maxRecordCount: 0 });

  await assert.rejects(createPoller().poll(NOON), /more than 100 pages/);
});

for (const fault of ["server-error", "html", "truncated", "changed-schema"]) {
  test(`the fault "${fault}" in the register fails the download`, async () => {
    stub.setFault(authority.name, fault, { path: REGISTER_PATH });

    await assert.rejects(createPoller().poll(NOON), { name: "SourceError" });
  });
}

test("an unchanged register keeps its payload", async () => {
  const { poll } = await createPollerWithRegister();

  assert.equal((await poll(NOON)).isUnchanged, true);
});

test("a drop of more than 1% keeps the last valid register and reports an error", async () => {
  const { poll } = await createPollerWithRegister();
  stub.truncateShelters(980);

  const { isUnchanged, error } = await poll(NOON);

  assert.equal(isUnchanged, true);
  assert.match(error.message, /980 rows where 1000 are expected/);
});

test("a decrease is published once a download on a later day agrees", async () => {
  const { poll } = await createPollerWithRegister();
  stub.truncateShelters(980);
  await poll(NOON);

  const { payload, error } = await poll(NOON + DAY_MS);

  assert.deepEqual([payload.rowCount, error], [980, undefined]);
});

test("a partial first download is recognised from the status service's count", async () => {
  stub.truncateShelters(980);

  const { payload, error } = await createPoller().poll(NOON);

  assert.equal(payload, null);
  assert.match(error.message, /may be partial/);
});

test("without the status service the first register is published with unknown restrictions", async () => {
  failStatus("server-error");

  const { payload, error } = await createPoller().poll(NOON);

  assert.equal(isRestricted(payload, RESTRICTED_ID), null);
  assert.equal(error.status, 500);
});

test("without the status service a later register keeps the last known restrictions", async () => {
  const { poll } = await createPollerWithRegister();
  failStatus("changed-schema");

  const { payload, error } = await poll(NOON);

  assert.equal(isRestricted(payload, RESTRICTED_ID), true);
  assert.match(error.message, /Shelter status page/);
});

for (const [fault, expectedCount] of [
  ["truncated", 3],
  ["rate-limit", 1],
]) {
  test(`a status page with the fault "${fault}" is requested ${expectedCount} time(s)`, async () => {
    failStatus(fault);
    const initialCount = stub.getRequestCount(authority.name, STATUS_PATH);

    await createPoller().poll(NOON);

    assert.equal(
      stub.getRequestCount(authority.name, STATUS_PATH) - initialCount,
      expectedCount,
    );
  });
}

test("retries back off from a minute to six hours", () => {
  const delays = [1, 2, 6, 2000].map((failureCount) =>
    createPoller().source.getRetryDelayMs(failureCount),
  );

  assert.deepEqual(delays, [
    MINUTE_MS,
    4 * MINUTE_MS,
    6 * HOUR_MS,
    6 * HOUR_MS,
  ]);
});
