import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assertProperty, sourceText } from "../../dev/testing/arbitraries.js";
import { createShelterRegister } from "../../dev/testing/shelterFixtures.js";
import { getShelter } from "./register.js";
import {
  createSearchIndex,
  parseSearchTerms,
  searchShelters,
} from "./search.js";

const SHELTERS = [
  { address: "Storgatan 24", lat: 62.391 },
  { address: "Storgatan 2", lat: 62.399 },
  { address: "Köpmangatan  4B" },
  { address: "S:t Olofsgatan 16/ Gröna gatan 13" },
  { address: "Pastorgatan 1" },
  { address: "Storgatan 13", municipalityCode: "1280", lat: 55.6, lon: 13 },
  { address: "Amiralsgatan 7", municipalityCode: "1280", lat: 55.6, lon: 13 },
];

function searchGroups(query, { shelters = SHELTERS, position = null } = {}) {
  const register = createShelterRegister(shelters);
  const options = {
    terms: parseSearchTerms(query),
    municipalityCode: "2281",
    position,
  };
  return searchShelters(register, createSearchIndex(register), options).map(
    ({ rowIndices, ...group }) => ({
      ...group,
      addresses: rowIndices.map(
        (rowIndex) => getShelter(register, rowIndex).address,
      ),
    }),
  );
}

const searchAddresses = (query, options) =>
  searchGroups(query, options).flatMap(({ addresses }) => addresses);

test("the user's municipality comes first, by address, and then the rest of the country", () => {
  assert.deepEqual(searchGroups("storg"), [
    {
      isLocal: true,
      isStreetOnly: false,
      addresses: ["Storgatan 2", "Storgatan 24"],
    },
    { isLocal: false, isStreetOnly: false, addresses: ["Storgatan 13"] },
  ]);
});

test("with a position the nearest match comes first", () => {
  const position = { lat: 62.39, lon: 17.3 };

  assert.deepEqual(searchAddresses("storgatan 2", { position }), [
    "Storgatan 24",
    "Storgatan 2",
  ]);
});

for (const query of [
  "  KÖPMANGATAN   4b ",
  "kopmangatan 4 B",
  "Ko\u0308pmangatan4B",
  "4b, köpmang.",
]) {
  test(`"${query}" finds Köpmangatan 4B`, () => {
    assert.deepEqual(searchAddresses(query), ["Köpmangatan  4B"]);
  });
}

for (const query of [
  "sankt olofsgatan",
  "St Olofsgatan",
  "s:t olof",
  "gröna gatan 13",
]) {
  test(`"${query}" finds the shelter on the corner of S:t Olofsgatan`, () => {
    assert.deepEqual(searchAddresses(query), [
      "S:t Olofsgatan 16/ Gröna gatan 13",
    ]);
  });
}

test("a municipality's name narrows the search", () => {
  assert.deepEqual(searchAddresses("storgatan, malmo"), ["Storgatan 13"]);
});

test("a house number without a shelter gives the rest of the local street, before matches elsewhere", () => {
  assert.deepEqual(searchGroups("storgatan 13"), [
    {
      isLocal: true,
      isStreetOnly: true,
      addresses: ["Storgatan 2", "Storgatan 24"],
    },
    { isLocal: false, isStreetOnly: false, addresses: ["Storgatan 13"] },
  ]);
});

test("a house number without a shelter gives the rest of a street elsewhere", () => {
  assert.deepEqual(searchGroups("amiralsgatan 9 c"), [
    { isLocal: false, isStreetOnly: true, addresses: ["Amiralsgatan 7"] },
  ]);
});

for (const query of ["", "s", " ,.* ", "okänd gata"]) {
  test(`"${query}" finds nothing`, () => {
    assert.deepEqual(searchGroups(query), []);
  });
}

test("no text in one address disturbs the search for another", () => {
  assertProperty(fc.oneof(sourceText, fc.constant("A|B | 1|2")), (address) => {
    const shelters = [{ address }, { address: "Östra Kyrkogatan 87" }];
    assert.deepEqual(searchAddresses("östra kyrkogatan 87", { shelters }), [
      "Östra Kyrkogatan 87",
    ]);
  });
});
