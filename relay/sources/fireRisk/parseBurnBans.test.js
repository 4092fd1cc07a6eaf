import assert from "node:assert/strict";
import test from "node:test";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import { createBurnBanRow } from "../../../dev/stub/data/burnBans.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { SUNDSVALL } from "../../../dev/testing/fixtures.js";
import { parseBurnBanFeatures, parsePointBurnBan } from "./parseBurnBans.js";

const logger = { warn() {} };

function createFeature(attributes) {
  const row = createBurnBanRow({
    code: SUNDSVALL,
    status: "Eldningsförbud",
    startsAt: Date.parse("2027-07-08T10:00:00Z"),
  });
  return { attributes: { ...row, ...attributes } };
}

function parseRows(...rows) {
  const { banByCode } = parseBurnBanFeatures(rows.map(createFeature), logger);
  return banByCode[SUNDSVALL];
}

for (const [statusText, expectedStatus] of [
  ["Inget eldningsförbud", "none"],
  ["Eldningsförbud", "ban"],
  ["Skärpt eldningsförbud", "ban"],
  ["Annat eldningsförbud", "ban"],
  ["  SKÄRPT ELDNINGSFÖRBUD ".normalize("NFD"), "ban"],
  ["Inget eldningsförbud utom på öarna", "unknown"],
  ["", "unknown"],
  [null, "unknown"],
]) {
  test(`the status text ${JSON.stringify(statusText)} means ${expectedStatus}`, () => {
    assert.equal(parseRows({ STATUS: statusText }).burnBan, expectedStatus);
  });
}

test("the strictest of a municipality's rows wins", () => {
  const ban = parseRows(
    { STATUS: "Eldningsförbud" },
    { STATUS: "Skärpt eldningsförbud" },
    { STATUS: "Inget eldningsförbud" },
  );

  assert.equal(ban.burnBanDetails.statusText, "Skärpt eldningsförbud");
});

test("an unknown text beside no ban is unknown", () => {
  const ban = parseRows(
    { STATUS: "Inget eldningsförbud" },
    { STATUS: "Se karta" },
  );

  assert.equal(ban.burnBan, "unknown");
});

test("a link that is not http(s) is dropped", () => {
  assert.equal(
    parseRows({ URL: "javascript:void(0)" }).burnBanDetails.url,
    null,
  );
});

test("malformed details do not hide a ban", () => {
  const ban = parseRows({ STARTDATUM: 1e18, BESKRIVNIN: 7, URL: {} });

  assert.equal(ban.burnBan, "ban");
  assert.equal(ban.burnBanDetails.startsAt, null);
});

test("a row without a known code is skipped and counted", () => {
  const features = [createFeature(), createFeature({ KKOD: "22" })];
  const { banByCode, skippedCount } = parseBurnBanFeatures(features, logger);

  assert.deepEqual(Object.keys(banByCode), [SUNDSVALL]);
  assert.equal(skippedCount, 1);
});

test("a point response's start date is read as Swedish time", () => {
  const { burnBanDetails } = parsePointBurnBan({
    fireProhibition: {
      status: "Eldningsförbud",
      startDate: "2027-07-08T12:00:00",
    },
  });

  assert.equal(burnBanDetails.startsAt, "2027-07-08T10:00:00.000Z");
});

test("a point response without a status is refused", () => {
  assert.throws(() => parsePointBurnBan({ fireProhibition: {} }), /status/);
});

test("property: the authority's text comes out unchanged", () => {
  assertProperty(sourceText, (text) => {
    const { burnBanDetails } = parseRows({ BESKRIVNIN: text, BESL_MYND: text });

    assert.equal(burnBanDetails.description, text);
    assert.equal(burnBanDetails.authority, text);
  });
});

test("property: a damaged row is skipped or renderable, and never reads as no ban", () => {
  assertProperty(mutateJson(createFeature()), (feature) => {
    const features = [feature, createFeature({ KKOD: "0180" })];
    const { banByCode } = parseBurnBanFeatures(features, logger);

    for (const { burnBan, burnBanDetails } of Object.values(banByCode)) {
      assert.notEqual(burnBan, "none");
      assert.ok(burnBanDetails.url === null || isHttpUrl(burnBanDetails.url));
      for (const value of Object.values(burnBanDetails)) {
        assert.ok(value === null || typeof value === "string");
      }
    }
  });
});
