import assert from "node:assert/strict";
import { test } from "node:test";
import { createShelterRegister } from "../../dev/testing/shelterFixtures.js";
import { getShelter } from "./register.js";
import { listMunicipalityRows } from "./rowOrder.js";

function listAddresses(shelters, municipalityCode) {
  const register = createShelterRegister(shelters);
  return listMunicipalityRows(register, municipalityCode).map(
    (rowIndex) => getShelter(register, rowIndex).address,
  );
}

test("a municipality's shelters are in Swedish order of street and number, missing addresses last", () => {
  const addresses = [
    "Storgatan 2",
    "Storgatan 2B",
    "Storgatan 10",
    "Åsgatan 1",
    "Ängsvägen 1",
    "Östra vägen 1",
    "",
  ];
  const shelters = [...addresses].reverse().map((address) => ({ address }));

  assert.deepEqual(listAddresses(shelters, "2281"), addresses);
});

test("another municipality's shelters are left out", () => {
  const shelters = [
    { address: "Storgatan 1" },
    { address: "Sveavägen 1", municipalityCode: "0180" },
  ];

  assert.deepEqual(listAddresses(shelters, "0180"), ["Sveavägen 1"]);
});

test("a municipality without shelters gives an empty list", () => {
  assert.deepEqual(listAddresses([{}], "2462"), []);
});
