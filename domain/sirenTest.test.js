import assert from "node:assert/strict";
import { test } from "node:test";
import { getNextSirenTest, isSirenTestCurrent } from "./sirenTest.js";

const getNextDate = (time) => getNextSirenTest(Date.parse(time)).date;

function getTestDates(year) {
  return ["01", "04", "07", "10"].map((month) =>
    getNextDate(`${year}-${month}-01T12:00:00Z`),
  );
}

test("tests are on the first Monday of March, June, September and December", () => {
  assert.deepEqual(getTestDates(2027), [
    "2027-03-01",
    "2027-06-07",
    "2027-09-06",
    "2027-12-06",
  ]);
});

test("the June test moves a week when the first Monday is the National Day", () => {
  assert.deepEqual(getTestDates(2022), [
    "2022-03-07",
    "2022-06-13",
    "2022-09-05",
    "2022-12-05",
  ]);
});

test("the next test after December's is in March of the following year", () => {
  assert.equal(getNextDate("2027-12-06T16:00:00+01:00"), "2028-03-06");
});

test("a running test is still the next one", () => {
  assert.equal(getNextDate("2027-03-01T15:05:00+01:00"), "2027-03-01");
});

for (const startTime of [
  "2027-03-01T15:00:00+01:00",
  "2027-06-07T15:00:00+02:00",
]) {
  test(`a test starts at 15:00 in Stockholm: ${startTime}`, () => {
    const expectedStart = Date.parse(startTime);
    assert.equal(getNextSirenTest(expectedStart).startsAt, expectedStart);
  });
}

for (const [time, expected] of [
  ["2027-06-07T13:59:59+02:00", false],
  ["2027-06-07T14:00:00+02:00", true],
  ["2027-06-07T15:14:59+02:00", true],
  ["2027-06-07T15:15:00+02:00", false],
  ["2027-06-14T15:00:00+02:00", false],
  ["2033-06-06T15:00:00+02:00", false],
]) {
  test(`isSirenTestCurrent is ${expected} at ${time}`, () => {
    assert.equal(isSirenTestCurrent(Date.parse(time)), expected);
  });
}
