import assert from "node:assert/strict";
import test from "node:test";
import { parseFireRiskPayload } from "@vardkase/domain/fireRisk.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { FIRE_RISK_PATHS } from "../../../dev/stub/authorities/smhiFire.js";
import { SUNDSVALL } from "../../../dev/testing/fixtures.js";
import { useFireRiskPoller } from "../../../dev/testing/useFireRiskPoller.js";

const { stub, clock, pollAfter, startRequestCount, getPoller } =
  useFireRiskPoller();

const VALUES_BY_CODE = { [SUNDSVALL]: [1, 5, 6, 4, 3, 2, 1] };

const getSundsvall = ({ payload }) => payload.municipalities[SUNDSVALL];
const getIndexes = (result) =>
  getSundsvall(result).days.map((day) => day.index);
const startGridCount = () =>
  startRequestCount("smhi-fire", FIRE_RISK_PATHS.grid);

test("builds six days from today, not from SMHI's first row, for all 290 municipalities", async () => {
  stub.setFireRisk({ valuesByCode: VALUES_BY_CODE });
  const result = await pollAfter();

  const { municipalities } = parseFireRiskPayload(result.payload);
  assert.equal(Object.keys(municipalities).length, 290);
  assert.equal(getSundsvall(result).days[0].date, "2027-07-10");
  assert.deepEqual(getIndexes(result), [5, 6, 4, 3, 2, 1]);
});

test("pads the sixth day with null when the run is from before midnight in Sweden", async () => {
  stub.setFireRisk({ valuesByCode: VALUES_BY_CODE });
  const result = await pollAfter(10.5 * HOUR_MS);

  assert.equal(getSundsvall(result).days[0].date, "2027-07-11");
  assert.deepEqual(getIndexes(result), [6, 4, 3, 2, 1, null]);
});

test("out of season, reads one grid and gives six null indexes and the ban", async () => {
  stub.setBurnBan();
  const getGridCount = startGridCount();
  const result = await pollAfter();

  assert.equal(getGridCount(), 1);
  assert.deepEqual(getIndexes(result), Array(6).fill(null));
  assert.equal(getSundsvall(result).burnBan, "ban");
});

test("finds the indexes when the season begins", async () => {
  await pollAfter();
  stub.setFireRisk({ isInSeason: false, valuesByCode: VALUES_BY_CODE });

  assert.deepEqual(getIndexes(await pollAfter()), [5, 6, 4, 3, 2, 1]);
});

test("maps the centres anew when the grid changes size", async () => {
  await pollAfter();
  stub.setFireRisk({ valuesByCode: VALUES_BY_CODE });
  stub.updateState("smhi-fire", { fillPointCount: 7 });

  assert.deepEqual(getIndexes(await pollAfter()), [5, 6, 4, 3, 2, 1]);
});

test("reads no grid and keeps the payload while nothing changes", async () => {
  await pollAfter();
  const getGridCount = startGridCount();
  const result = await pollAfter();

  assert.equal(getGridCount(), 0);
  assert.equal(result.isUnchanged, true);
});

test("publishes the bans, as partial, when the forecast has never been read", async () => {
  stub.setFault("smhi-fire", "server-error");
  stub.setBurnBan();
  const result = await pollAfter();

  assert.match(result.error.message, /HTTP 500/);
  assert.equal(getSundsvall(result).burnBan, "ban");
  assert.equal(getSundsvall(result).isPartial, true);
});

test("publishes the forecast with unknown bans when those have never been read", async () => {
  stub.setFault("mcf-bans", "server-error");
  stub.setFireRisk({ valuesByCode: VALUES_BY_CODE });
  const result = await pollAfter();

  assert.match(result.error.message, /HTTP 500/);
  assert.equal(getIndexes(result)[0], 5);
  assert.equal(getSundsvall(result).burnBan, "unknown");
});

test("publishes nothing when both authorities fail on the first poll", async () => {
  stub.setScenario("outage");
  const { payload, error } = await pollAfter();

  assert.equal(payload, null);
  assert.match(error.message, /approvedtime.*; .*query/);
});

test("passes on the longer Retry-After of the two authorities", async () => {
  stub.setFault("smhi-fire", "rate-limit", { retryAfterSeconds: 60 });
  stub.setFault("mcf-bans", "rate-limit", { retryAfterSeconds: 600 });

  assert.equal((await pollAfter()).error.retryAfterMs, 10 * MINUTE_MS);
});

for (const fault of ["reset", "html", "truncated", "changed-schema"]) {
  test(`keeps the payload when the grid and the bans meet the fault "${fault}"`, async () => {
    await pollAfter();
    stub.setFireRisk();
    stub.setFault("smhi-fire", fault, { path: FIRE_RISK_PATHS.grid });
    stub.setFault("mcf-bans", fault);
    const result = await pollAfter();

    assert.match(result.error.message, /; /);
    assert.equal(result.isUnchanged, true);
  });
}

test("reads a run again after its grid has failed", async () => {
  stub.setFault("smhi-fire", "truncated", { path: FIRE_RISK_PATHS.grid });
  await pollAfter();
  stub.clearFault("smhi-fire");
  const result = await pollAfter(MINUTE_MS);

  assert.equal(result.error, undefined);
  assert.equal(getSundsvall(result).isPartial, undefined);
});

test("refuses a run that was approved over 36 hours ago", async () => {
  const { error } = await getPoller().poll(clock.now + 37 * HOUR_MS);

  assert.match(error.message, /approvedTime .* is outdated/);
});

test("dates the bans by their own request while the forecast fails", async () => {
  await pollAfter();
  stub.setFault("smhi-fire", "server-error");
  const result = await pollAfter(5 * HOUR_MS);

  assert.equal(Date.parse(getSundsvall(result).fetchedAt), clock.now);
});

test("keeps the bans' old time when only the forecast is new", async () => {
  const { fetchedAt } = getSundsvall(await pollAfter());
  stub.setFault("mcf-bans", "server-error");
  const result = await pollAfter(7 * HOUR_MS);

  assert.equal(result.isUnchanged, false);
  assert.equal(getSundsvall(result).fetchedAt, fetchedAt);
});

test("makes a ban status unknown after a day of failures", async () => {
  await pollAfter();
  stub.setFault("mcf-bans", "server-error");

  assert.equal(getSundsvall(await pollAfter(DAY_MS + 1)).burnBan, "unknown");
});

test("reads every page of the ban layer", async () => {
  stub.setBurnBan();
  stub.updateState("mcf-bans", { pageSize: 100 });

  assert.equal(getSundsvall(await pollAfter()).burnBan, "ban");
});

test("treats an ArcGIS error with HTTP 200 as a failure", async () => {
  stub.updateState("mcf-bans", { error: { code: 400 } });

  assert.match((await pollAfter()).error.message, /has an error/);
});

test("fails instead of paging without end", async () => {
  stub.updateState("mcf-bans", { pageSize: 0 });

  assert.match((await pollAfter()).error.message, /more than 10 pages/);
});
