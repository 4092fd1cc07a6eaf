import assert from "node:assert/strict";
import { test } from "node:test";
import { getMunicipalityCodesInCounty } from "@vardkase/domain/municipalities.js";
import { escapeUTF8 } from "entities";
import { createPoliceEvent } from "../../../dev/stub/data/policeEvents.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import { parseWireEvent } from "../../../dev/testing/policeParsing.js";
import { parsePoliceDatetime } from "./parseEvent.js";

const NOW = Date.parse("2027-01-10T12:00:00Z");

const parseItem = (options) =>
  parseWireEvent(createPoliceEvent({ now: NOW, ...options }), NOW);

test("maps an event to a FeedItem with the source's text", () => {
  const item = parseItem({
    id: 7,
    area: "Timrå",
    summary: "Brand i ett förråd.",
    url: "/aktuellt/handelser/brand/",
  });

  const expectedFields = {
    id: "police-7",
    source: "police",
    kind: "police",
    level: "none",
    title: "10 januari 11.39, Brand, Timrå",
    body: "Brand i ett förråd.",
    eventType: "Brand",
    areas: ["2262"],
    areaLabel: "Timrå",
    publishedAt: "2027-01-10T11:00:00.000Z",
    updatedAt: "2027-01-10T11:00:00.000Z",
    validTo: null,
    sourceUrl: "https://polisen.se/aktuellt/handelser/brand/",
  };
  assert.deepEqual(item, { ...item, ...expectedFields });
});

for (const [datetime, expected] of [
  ["2027-01-05 8:04:30 +01:00", "2027-01-05T07:04:30.000Z"],
  ["2027-01-01 0:15:00 +01:00", "2026-12-31T23:15:00.000Z"],
  ["2026-07-01 18:30:00 +02:00", "2026-07-01T16:30:00.000Z"],
  ["2027-01-05 25:00:00 +01:00", null],
  ["2027-01-05 8:04:30", null],
]) {
  test(`parses the datetime "${datetime}" as ${expected}`, () => {
    assert.equal(parsePoliceDatetime(datetime), expected);
  });
}

test("takes the time from datetime when the name is from the previous year", () => {
  const item = parseItem({
    name: "31 december 23.10, Brand, Timrå",
    datetime: "2027-01-01 6:00:00 +01:00",
  });

  assert.equal(item.publishedAt, "2027-01-01T05:00:00.000Z");
});

test("refuses a datetime far in the future", () => {
  assert.throws(() => parseItem({ hoursAgo: -48 }), /in the future/);
});

test("finds the municipality after the last comma, in any case", () => {
  const item = parseItem({
    type: "Trafikolycka, personskada",
    area: "Upplands väsby",
  });

  assert.deepEqual([item.areas, item.areaLabel], [["0114"], "Upplands Väsby"]);
});

test("accepts a municipality as location.name", () => {
  assert.deepEqual(
    parseItem({ name: "Brand", location: { name: "Piteå" } }).areas,
    ["2581"],
  );
});

for (const suffix of ["Västernorrlands län", "", "Piteå"]) {
  test(`uses the whole county for the name suffix "${suffix}"`, () => {
    const item = parseItem({ name: `9 januari 07.00, Brand, ${suffix}` });

    assert.deepEqual(
      [item.areas, item.areaLabel],
      [getMunicipalityCodesInCounty("22"), "Västernorrlands län"],
    );
  });
}

test("places the event at the municipality's centre and ignores gps", () => {
  const [lon, lat] = parseItem({ area: "Piteå" }).geometry.coordinates;

  assert.deepEqual([Math.round(lon * 10), Math.round(lat * 10)], [215, 653]);
});

test("keeps an event in an unknown location, without area or position", () => {
  const item = parseItem({
    name: "Information",
    location: { name: "Utlandet" },
  });

  assert.deepEqual(
    [item.areas, item.isNationwide, item.geometry, item.areaLabel],
    [[], false, null, "Utlandet"],
  );
});

test("decodes entities, trims, and keeps a no-break space", () => {
  const item = parseItem({
    type: "Stöld ",
    summary: " Verktyg &amp; kabel för 5\u00a0000 kr. ",
  });

  assert.deepEqual(
    [item.eventType, item.body],
    ["Stöld", "Verktyg & kabel för 5\u00a0000 kr."],
  );
});

test("drops a url that is not http(s)", () => {
  assert.equal(parseItem({ url: "javascript:void(0)" }).sourceUrl, null);
});

test("property: any summary comes out unchanged", () => {
  assertProperty(sourceText, (text) =>
    assert.equal(parseItem({ summary: escapeUTF8(text) }).body, text),
  );
});

test("property: a damaged event is refused or a valid FeedItem", () => {
  assertProperty(mutateJson(createPoliceEvent({ now: NOW })), (event) => {
    let item;
    try {
      item = parseWireEvent(event, NOW);
    } catch (error) {
      assert.equal(error.name, "Error", error.stack);
      return;
    }
    assertFeedItem(item);
  });
});
