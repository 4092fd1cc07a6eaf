import assert from "node:assert/strict";
import test from "node:test";
import { parseFireRisk } from "@vardkase/domain/fireRisk.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { BURN_BAN_PATHS } from "../../../dev/stub/authorities/mcfBurnBans.js";
import { FIRE_RISK_PATHS } from "../../../dev/stub/authorities/smhiFire.js";
import { SUNDSVALL } from "../../../dev/testing/fixtures.js";
import { useFireRiskPoller } from "../../../dev/testing/useFireRiskPoller.js";
import { createHttpClient } from "../../httpClient.js";

const { stub, clock, pollAfter, startRequestCount, getPoller } =
  useFireRiskPoller();
const httpClient = createHttpClient({ userAgent: "test" });

function getEntry({ key = SUNDSVALL, payload = null, delayMs = 0 } = {}) {
  clock.now += delayMs;
  const { source } = getPoller();
  return source.getEntry({ key, payload, now: clock.now, httpClient });
}

/** Returns a function that gives the point requests from now on as `[forecasts, bans]`. */
function startPointCounts() {
  const counters = [
    startRequestCount("smhi-fire", FIRE_RISK_PATHS.point),
    startRequestCount("mcf-bans", BURN_BAN_PATHS.point),
  ];
  return () => counters.map((getCount) => getCount());
}

test("without a dataset, builds the municipality from point requests", async () => {
  stub.setFireRisk({ valuesByCode: { [SUNDSVALL]: [1, 5, 6, 4, 3, 2, -1] } });
  stub.setBurnBan();
  const fireRisk = parseFireRisk(await getEntry(), SUNDSVALL);

  assert.deepEqual(
    fireRisk.days.map((day) => day.index),
    [5, 6, 4, 3, 2, null],
  );
  assert.equal(fireRisk.burnBan, "ban");
  assert.equal(Date.parse(fireRisk.burnBanDetails.startsAt), clock.now);
});

test("makes no request for a municipality that the dataset has", async () => {
  const { payload } = await pollAfter();
  const getCounts = startPointCounts();

  assert.equal(await getEntry({ payload }), payload.municipalities[SUNDSVALL]);
  assert.deepEqual(getCounts(), [0, 0]);
});

test("requests only the forecast when the grid is what fails", async () => {
  stub.setFireRisk();
  stub.setFault("smhi-fire", "changed-schema", { path: FIRE_RISK_PATHS.grid });
  const { payload } = await pollAfter();
  const getCounts = startPointCounts();
  const fireRisk = await getEntry({ payload });

  assert.notEqual(fireRisk.days[0].index, null);
  assert.deepEqual(getCounts(), [1, 0]);
});

test("gives an unknown ban when only the ban request fails", async () => {
  stub.setFault("mcf-bans", "html");

  assert.equal((await getEntry()).burnBan, "unknown");
});

test("rejects when both requests fail, and does not repeat them within a minute", async () => {
  stub.setScenario("outage");
  const getCounts = startPointCounts();

  await assert.rejects(getEntry(), /HTTP 500/);
  await assert.rejects(getEntry({ delayMs: 59 * SECOND_MS }), /HTTP 500/);
  assert.deepEqual(getCounts(), [1, 1]);
});

test("returns null for a key that is not a municipality code", async () => {
  for (const key of ["9999", "228", "__proto__", "../2281"]) {
    assert.equal(await getEntry({ key }), null);
  }
});

test("shares one pair of requests between simultaneous callers", async () => {
  const getCounts = startPointCounts();
  await Promise.all(Array.from({ length: 50 }, () => getEntry()));

  assert.deepEqual(getCounts(), [1, 1]);
});

test("caches the ban for an hour and the forecast until the next run", async () => {
  const getCounts = startPointCounts();
  await getEntry();
  await getEntry({ delayMs: HOUR_MS });
  assert.deepEqual(getCounts(), [1, 2]);

  await getEntry({ delayMs: 5 * HOUR_MS });
  assert.deepEqual(getCounts(), [2, 3]);
});

test("spaces requests a second apart and refuses those that would wait too long", async () => {
  const getCounts = startPointCounts();
  const startedAt = performance.now();
  const results = await Promise.allSettled(
    MUNICIPALITIES.map(({ code }) => getEntry({ key: code })),
  );

  assert.equal(results.filter((result) => result.value).length, 4);
  assert.deepEqual(getCounts(), [4, 4]);
  assert.ok(performance.now() - startedAt > 2.9 * SECOND_MS);
});

test("honours Retry-After for every municipality", async () => {
  stub.setFault("smhi-fire", "rate-limit", { retryAfterSeconds: 600 });
  const getCounts = startPointCounts();
  await getEntry();
  await getEntry({ key: "0180", delayMs: 5 * MINUTE_MS });

  assert.deepEqual(getCounts(), [1, 2]);
});
