import assert from "node:assert/strict";
import { test } from "node:test";
import { encodeShelterRegister } from "@vardkase/domain/shelters/encodeRegister.js";
import { parseShelterRegister } from "@vardkase/domain/shelters/register.js";
import { createRegisterFeature } from "../../../dev/stub/authorities/mcfShelters.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { parseShelters } from "./parseShelters.js";

const SHELTER = {
  id: "123456-7",
  address: "Storgatan 24",
  municipalityCode: "2281",
  capacity: 120,
  lat: 62.3917,
  lon: 17.3088,
};
const POLYGON_CODE = "2262";

const createFeature = (fields) =>
  createRegisterFeature({ ...SHELTER, ...fields });

function parseFeatures(features) {
  const warnings = [];
  const result = parseShelters(features, {
    boundaries: { findMunicipalityCode: () => POLYGON_CODE },
    logger: { warn: (fields) => warnings.push(fields) },
  });
  return { ...result, warnings };
}

const parseShelter = (fields) =>
  parseFeatures([createFeature(fields)]).shelters[0];

test("a feature becomes a Shelter in the municipality that it names, wherever the boundary runs", () => {
  assert.deepEqual(parseShelter(), SHELTER);
});

test("Håbo and Habo are told apart, also with a decomposed letter", () => {
  const codes = ["Ha\u030abo", "Habo"].map(
    (municipalityName) => parseShelter({ municipalityName }).municipalityCode,
  );

  assert.deepEqual(codes, ["0305", "0643"]);
});

test("an unknown municipality name is resolved by position and logged", () => {
  const { shelters, warnings } = parseFeatures([
    createFeature({ municipalityName: "Nykommun" }),
  ]);

  assert.equal(shelters[0].municipalityCode, POLYGON_CODE);
  assert.deepEqual(warnings, [{ unknownNameCount: 1, firstName: "Nykommun" }]);
});

test("a shelter without an address is kept", () => {
  assert.equal(parseShelter({ address: null }).address, "");
});

test("an address is only trimmed", () => {
  assertProperty(sourceText, (address) => {
    assert.equal(parseShelter({ address: ` ${address} ` }).address, address);
  });
});

test("features are merged by shelter number alone", () => {
  const { shelters } = parseFeatures([
    createFeature(),
    createFeature(),
    createFeature({ id: "123457-2" }),
  ]);

  assert.deepEqual(
    shelters.map(({ id }) => id),
    ["123456-7", "123457-2"],
  );
});

test("a feature without a number, or with coordinates in metres, is skipped and counted", () => {
  const { shelters, skippedCount } = parseFeatures([
    createFeature(),
    createFeature({ id: null }),
    createFeature({ id: "123457-2", lat: 6_919_000, lon: 619_000 }),
  ]);

  assert.deepEqual([shelters.length, skippedCount], [1, 2]);
});

test("no damaged feature yields a register that the app refuses", () => {
  assertProperty(mutateJson(createFeature({ id: "123457-2" })), (feature) => {
    const { shelters, skippedCount } = parseFeatures([
      createFeature(),
      feature,
    ]);
    const register = parseShelterRegister(encodeShelterRegister(shelters));
    assert.equal(register.rowCount + skippedCount, 2);
  });
});
