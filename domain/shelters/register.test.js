import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateShelters } from "../../dev/stub/data/generateShelters.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../dev/testing/arbitraries.js";
import {
  createShelterPayload,
  createShelterRegister,
  listShelters,
} from "../../dev/testing/shelterFixtures.js";
import {
  findShelterById,
  getShelter,
  parseShelterRegister,
} from "./register.js";

const SHELTER = {
  id: "123456-7",
  address: "S:t Olofsgatan  24 B",
  municipalityCode: "0380",
  capacity: 93,
  lat: 59.85912,
  lon: 17.63341,
  isRestricted: true,
};

test("a shelter is read back as it was encoded", () => {
  const register = createShelterRegister([{}, SHELTER, {}]);

  assert.deepEqual(findShelterById(register, SHELTER.id), SHELTER);
});

test("an unknown shelter number gives null", () => {
  assert.equal(
    findShelterById(createShelterRegister([SHELTER]), "999999-9"),
    null,
  );
});

test("any address is read back unchanged", () => {
  assertProperty(fc.tuple(sourceText, fc.nat()), ([street, houseNumber]) => {
    const address = `${street} ${houseNumber}`;
    assert.equal(
      getShelter(createShelterRegister([{ address }]), 0).address,
      address,
    );
  });
});

test("unknown restrictions stay unknown", () => {
  const register = createShelterRegister([{ isRestricted: null }]);

  assert.equal(getShelter(register, 0).isRestricted, null);
});

test("the payload does not depend on the order of the shelters", () => {
  const shelters = generateShelters({ count: 500 });

  assert.deepEqual(
    createShelterPayload([...shelters].reverse()),
    createShelterPayload(shelters),
  );
});

test("the loaded tree finds exactly the rows inside a box", () => {
  const register = createShelterRegister(generateShelters({ count: 3000 }));
  const expectedRows = listShelters(register).flatMap(
    ({ lat, lon }, rowIndex) =>
      lon >= 17 && lon <= 18.05 && lat >= 59 && lat <= 59.33 ? [rowIndex] : [],
  );

  assert.ok(expectedRows.length > 50);
  assert.deepEqual(
    new Set(register.tree.range(17, 59, 18.05, 59.33)),
    new Set(expectedRows),
  );
});

const INVALID_FIELDS = {
  "another format version": () => ({ version: 2 }),
  "no rows": () => ({ rowCount: 0 }),
  "truncated ids": ({ ids }) => ({ ids: { ...ids, text: ids.text.slice(1) } }),
  "a short column": ({ capacities }) => ({ capacities: capacities.slice(1) }),
  "a negative capacity": () => ({ capacities: "0!" }),
  "a position outside Sweden": () => ({ coordinates: [0, 0, 0, 0] }),
  "an index past its dictionary": ({ streets }) => ({
    streets: { ...streets, indices: "02" },
  }),
  "a restricted row that does not exist": () => ({ restrictedRowIndices: [2] }),
};

for (const [description, getFields] of Object.entries(INVALID_FIELDS)) {
  test(`a register with ${description} is refused`, () => {
    const payload = createShelterPayload([{}, SHELTER]);

    assert.throws(
      () => parseShelterRegister({ ...payload, ...getFields(payload) }),
      /Shelter register/,
    );
  });
}

test("a damaged register is either refused or has only whole shelters", () => {
  assertProperty(mutateJson(createShelterPayload([{}, SHELTER])), (json) => {
    let register;
    try {
      register = parseShelterRegister(json);
    } catch (error) {
      assert.match(error.message, /^Shelter register/);
      return;
    }
    for (const {
      id,
      address,
      municipalityCode,
      capacity,
      lat,
      lon,
    } of listShelters(register)) {
      assert.ok(
        [id, address, municipalityCode].every(
          (value) => typeof value === "string",
        ),
      );
      assert.ok([capacity, lat, lon].every(Number.isFinite));
    }
  });
});
