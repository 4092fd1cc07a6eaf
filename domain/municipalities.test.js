import assert from "node:assert/strict";
import test from "node:test";
import {
  COUNTIES,
  findMunicipalityByName,
  MUNICIPALITIES,
  searchMunicipalities,
} from "./municipalities.js";

const searchNames = (query) =>
  searchMunicipalities(query).map(({ name }) => name);

test("there are 290 municipalities in 21 counties", () => {
  assert.deepEqual([MUNICIPALITIES.length, COUNTIES.length], [290, 21]);
});

for (const [query, expectedName] of [
  ["goteborg", "Göteborg"],
  [" MALMÖ ", "Malmö"],
  ["Malmo\u0308", "Malmö"],
  ["Upplands-Väsby", "Upplands Väsby"],
  ["upplands  bro", "Upplands-Bro"],
  ["Sundsvalls kommun", "Sundsvall"],
  ["Borås stad", "Borås"],
  ["Håbo", "Håbo"],
  ["Habo", "Habo"],
  ["lund", "Lund"],
]) {
  test(`the search for "${query}" finds ${expectedName} first`, () => {
    assert.equal(searchNames(query)[0], expectedName);
  });
}

test("an empty search lists all municipalities in Swedish order", () => {
  const names = searchNames("");
  assert.deepEqual(
    [names.length, names[0], names.at(-1)],
    [290, "Ale", "Övertorneå"],
  );
});

test("findMunicipalityByName keeps Håbo and Habo apart", () => {
  assert.deepEqual(
    ["håbo", "HABO"].map((name) => findMunicipalityByName(name).code),
    ["0305", "0643"],
  );
});
