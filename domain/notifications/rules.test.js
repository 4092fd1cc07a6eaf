import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createVma,
  createWeatherWarning,
  getIsoTime,
  SUNDSVALL,
} from "../../dev/testing/fixtures.js";
import { endVmaItem } from "../vma.js";
import { addEntry } from "./notifiedLog.js";
import { isOutdated, selectLatestRevisions, shouldNotify } from "./rules.js";

const NACKA = "0182";

const createWarning = (level, fields) =>
  createWeatherWarning({ level, ...fields });
const createCancel = (id = "vma:cancel-1") =>
  endVmaItem(createVma(), { id, sentAt: getIsoTime() });
const createBanChange = (id) =>
  createWeatherWarning({ id, kind: "burnBan", level: "none" });

function createContext({ logged = [], codes = [SUNDSVALL], ...settings } = {}) {
  const now = Date.now();
  return {
    settings: {
      subVma: true,
      subWeatherMinLevel: "orange",
      subFireBan: false,
      ...settings,
    },
    municipalityCodes: codes,
    entries: logged.reduce((entries, item) => addEntry(entries, item, now), []),
    now,
  };
}

const NOTIFYING_CASES = {
  "a VMA": [createVma()],
  "a VMA with weather off": [createVma(), { subWeatherMinLevel: "off" }],
  "a nationwide VMA without a municipality": [
    createVma({ areas: [], isNationwide: true }),
    { codes: [] },
  ],
  "a VMA for an additional municipality": [
    createVma(),
    { codes: [NACKA, SUNDSVALL] },
  ],
  "a VMA's Update": [
    createVma({ id: "vma:update-1" }),
    { logged: [createVma()] },
  ],
  "the Cancel of a logged VMA, after a move": [
    createCancel(),
    { logged: [createVma()], codes: [NACKA] },
  ],
  "a warning at the minimum level": [createWarning("orange")],
  "an upcoming warning": [createWarning("red", { validFrom: getIsoTime(5) })],
  "orange raised to red": [
    createWarning("red"),
    { logged: [createWarning("orange")] },
  ],
  "a second change of a burning ban": [
    createBanChange("ban:2"),
    { subFireBan: true, logged: [createBanChange("ban:1")] },
  ],
};

const SILENT_CASES = {
  "an unsubscribed VMA": [createVma(), { subVma: false }],
  "a VMA elsewhere": [createVma({ areas: [NACKA] })],
  "a logged VMA with an added translation": [
    createVma({ translations: { en: { title: "Public warning" } } }),
    { logged: [createVma()] },
  ],
  "the Cancel of a VMA that is not logged": [createCancel()],
  "a second Cancel": [
    createCancel("vma:cancel-2"),
    { logged: [createVma(), createCancel()] },
  ],
  "a warning below the minimum level": [createWarning("yellow")],
  "a red warning with weather off": [
    createWarning("red"),
    { subWeatherMinLevel: "off" },
  ],
  "an SMHI message": [createWarning("none"), { subWeatherMinLevel: "yellow" }],
  "a gale at sea": [createWarning("red", { areas: [] })],
  "an expired warning": [createWarning("red", { validTo: getIsoTime(-1) })],
  "a reworded warning": [
    createWarning("orange", { body: "Upp till 40 cm snö." }),
    { logged: [createWarning("orange")] },
  ],
  "red lowered to orange": [
    createWarning("orange"),
    { logged: [createWarning("red")] },
  ],
  "an unsubscribed burning ban": [createBanChange("ban:1")],
};

for (const [cases, expected] of [
  [NOTIFYING_CASES, true],
  [SILENT_CASES, false],
]) {
  for (const [name, [item, options]] of Object.entries(cases)) {
    test(`shouldNotify is ${expected} for ${name}`, () => {
      assert.equal(shouldNotify(item, createContext(options)), expected);
    });
  }
}

for (const [name, item, expected] of [
  ["reworded", createWarning("red", { body: "Ny text." }), false],
  ["lowered", createWarning("orange"), true],
  ["withdrawn", undefined, true],
  ["expired", createWarning("red", { validTo: getIsoTime(-1) }), true],
  ["moved out of the area", createWarning("red", { areas: [NACKA] }), true],
]) {
  test(`isOutdated is ${expected} for a warning that is ${name}`, () => {
    const context = createContext({ logged: [createWarning("red")] });

    assert.equal(isOutdated(context.entries[0], item, context), expected);
  });
}

test("selectLatestRevisions keeps the newest of each incident, highest level first", () => {
  const items = [
    createWarning("yellow", { updatedAt: getIsoTime(-1) }),
    createWarning("orange", { updatedAt: getIsoTime(-2) }),
    createWarning("red", { incidentId: "smhi:2:1" }),
  ];

  assert.deepEqual(selectLatestRevisions(items), [items[2], items[0]]);
});
