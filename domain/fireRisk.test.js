import assert from "node:assert/strict";
import test from "node:test";
import { assertProperty, mutateJson } from "../dev/testing/arbitraries.js";
import {
  createBurnBan,
  createBurnBanChange,
  createFireRisk,
  createFireRiskPayload,
} from "../dev/testing/fireRiskFixtures.js";
import {
  createNewsItem,
  getIsoTime,
  SUNDSVALL,
} from "../dev/testing/fixtures.js";
import {
  getForecastDates,
  parseFireRiskPayload,
  resolveBurnBan,
  selectForecastDays,
} from "./fireRisk.js";
import { HOUR_MS } from "./time.js";

function resolveNow(options) {
  return resolveBurnBan({
    fireRisk: null,
    confirmedAt: null,
    change: null,
    now: Date.now(),
    ...options,
  });
}

test("the forecast dates start on today's date in Sweden, not in UTC", () => {
  const dates = getForecastDates(Date.parse("2027-07-10T22:30:00Z"));

  assert.deepEqual([dates[0], dates[5]], ["2027-07-11", "2027-07-16"]);
});

test("an old forecast loses its past days and is padded with null", () => {
  const days = [
    { date: "2027-07-09", index: 1 },
    { date: "2027-07-10", index: 4 },
  ];
  const selectedDays = selectForecastDays(
    days,
    Date.parse("2027-07-10T12:00Z"),
  );

  assert.deepEqual(
    selectedDays.map((day) => day.index),
    [4, null, null, null, null, null],
  );
});

test("without data the ban is unknown", () => {
  assert.equal(resolveNow().status, "unknown");
});

test("a ban status over three hours old is not current", () => {
  const burnBan = resolveNow({
    fireRisk: createFireRisk({ fetchedAt: getIsoTime(-4) }),
  });

  assert.deepEqual([burnBan.status, burnBan.isCurrent], ["none", false]);
});

test("a later confirmation makes an unchanged status current", () => {
  const burnBan = resolveNow({
    fireRisk: createFireRisk({ fetchedAt: getIsoTime(-30) }),
    confirmedAt: Date.now() - HOUR_MS,
  });

  assert.deepEqual([burnBan.status, burnBan.isCurrent], ["none", true]);
});

test("no ban becomes unknown after a day", () => {
  const fireRisk = createFireRisk({ fetchedAt: getIsoTime(-25) });

  assert.equal(resolveNow({ fireRisk }).status, "unknown");
});

test("a ban remains a ban after a day, but is not current", () => {
  const fireRisk = createFireRisk({
    ...createBurnBan(),
    fetchedAt: getIsoTime(-25),
  });
  const burnBan = resolveNow({ fireRisk });

  assert.deepEqual([burnBan.status, burnBan.isCurrent], ["ban", false]);
});

test("a newer change replaces the dataset's status", () => {
  const burnBan = resolveNow({
    fireRisk: createFireRisk({ fetchedAt: getIsoTime(-1) }),
    change: createBurnBanChange(),
  });

  assert.equal(burnBan.status, "ban");
  assert.equal(burnBan.details.statusText, "Eldningsförbud");
});

test("a newer change without a known status makes the ban unknown", () => {
  const burnBan = resolveNow({
    fireRisk: createFireRisk({ fetchedAt: getIsoTime(-1) }),
    change: createBurnBanChange({ burnBan: undefined }),
  });

  assert.equal(burnBan.status, "unknown");
});

test("an older change does not replace the dataset's status", () => {
  const burnBan = resolveNow({
    fireRisk: createFireRisk(),
    change: createBurnBanChange({ publishedAt: getIsoTime(-1) }),
  });

  assert.equal(burnBan.status, "none");
});

test("the parser accepts the relay's payload", () => {
  const payload = createFireRiskPayload({ items: [createBurnBanChange()] });

  assert.deepEqual(parseFireRiskPayload(payload), payload);
});

test("the parser accepts a payload stored from a push snapshot alone", () => {
  const items = [createBurnBanChange()];

  assert.deepEqual(parseFireRiskPayload({ items }), {
    municipalities: {},
    items,
  });
});

for (const [name, json] of Object.entries({
  null: null,
  "an error reply": { error: "Not found" },
  "another dataset": { items: [createNewsItem()] },
  "a list of municipalities": { items: [], municipalities: [] },
  "an entry under another code": {
    items: [],
    municipalities: { "0180": createFireRisk() },
  },
  "an index out of range": createFireRiskPayload({
    indexes: [0, 1, 1, 1, 1, 1],
  }),
  "an unknown ban status": createFireRiskPayload({ burnBan: "maybe" }),
})) {
  test(`the parser refuses ${name}`, () => {
    assert.throws(() => parseFireRiskPayload(json), /^Error: Expected/);
  });
}

test("property: a damaged payload is refused or has only values that the sheet can show", () => {
  const payload = {
    municipalities: { [SUNDSVALL]: createFireRisk(createBurnBan()) },
    items: [],
  };
  assertProperty(mutateJson(payload), (json) => {
    let municipalities;
    try {
      ({ municipalities } = parseFireRiskPayload(json));
    } catch (error) {
      return assert.match(error.message, /^Expected/);
    }
    for (const fireRisk of Object.values(municipalities)) {
      const { details, checkedAt } = resolveNow({ fireRisk });
      const times = [fireRisk.forecastIssuedAt, details?.startsAt].filter(
        Boolean,
      );
      assert.ok([checkedAt, ...times.map(Date.parse)].every(Number.isFinite));
      assert.ok(
        Object.values(details ?? {}).every(
          (text) => typeof (text ?? "") === "string",
        ),
      );
      assert.equal(selectForecastDays(fireRisk.days, Date.now()).length, 6);
    }
  });
});
