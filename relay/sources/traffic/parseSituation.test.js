import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { createSituation } from "../../../dev/stub/data/trafficSituation.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import {
  NOW,
  parseTrafficItem,
  parseWireSituation,
} from "../../../dev/testing/trafficParsing.js";

const getIsoTime = (hourCount) =>
  new Date(NOW + hourCount * HOUR_MS).toISOString();

test("maps a roadwork to a FeedItem with the source's text", () => {
  const item = parseTrafficItem({
    Message: "Byte av räcke.\nLots förekommer. \n",
    RoadNumber: "Väg 86",
    LocationDescriptor: "Väg 86 vid Kovland",
    startsInHours: -48,
    updatedInHours: -2,
    endsInHours: 5,
  });

  const expectedFields = {
    id: "traffic-GUID1",
    source: "traffic",
    kind: "roadwork",
    title: "Vägarbete",
    body: "Byte av räcke.\nLots förekommer.",
    roadNumber: "Väg 86",
    areaLabel: "Väg 86 vid Kovland",
    publishedAt: getIsoTime(-48),
    updatedAt: getIsoTime(-2),
    validFrom: getIsoTime(-48),
    validTo: getIsoTime(5),
    sourceUrl: "https://www.trafikverket.se/trafikinformation/vag/",
  };
  assert.deepEqual(item, { ...item, ...expectedFields });
});

for (const [description, options] of Object.entries({
  "a suspended deviation": { Suspended: true },
  "a deviation past its EndTime": { endsInHours: -1 },
  "a ferry on schedule": { types: ["ferryOnSchedule"] },
  "a situation without deviations": { types: [] },
})) {
  test(`drops ${description}`, () => {
    assert.equal(parseTrafficItem(options), null);
  });
}

test("drops a deleted situation, even one without an Id", () => {
  assert.equal(
    parseWireSituation({
      Deleted: true,
      Deviation: [{ IconId: "roadAccident" }],
    }),
    null,
  );
});

test("finds a closure in a sibling of the roadwork and keeps the cause", () => {
  const item = parseTrafficItem({
    types: [["roadwork", { Message: "Broarbete." }], "closure"],
  });

  assert.deepEqual(
    [item.kind, item.title, item.body, item.conditions],
    ["closure", "Vägen avstängd", "Broarbete.", ["Vägarbete"]],
  );
});

test("an accident outranks its closure, which stays visible", () => {
  const item = parseTrafficItem({ types: ["closure", "accident"] });

  assert.deepEqual(
    [item.kind, item.isRoadClosed, item.conditions],
    ["accident", true, ["Vägen avstängd"]],
  );
});

test("a suspended sibling does not close the road", () => {
  assert.equal(
    parseTrafficItem({ types: ["roadwork", ["closure", { Suspended: true }]] })
      .kind,
    "roadwork",
  );
});

test("blocked lanes are not a closure", () => {
  const item = parseTrafficItem({ types: ["roadwork", "laneClosure"] });

  assert.deepEqual([item.kind, item.isRoadClosed], ["roadwork", undefined]);
});

test("a later closure of an ongoing roadwork is planned, not current", () => {
  const closureTimes = { StartTime: getIsoTime(10), EndTime: getIsoTime(12) };
  const item = parseTrafficItem({
    types: ["roadwork", ["closure", closureTimes]],
  });

  assert.equal(item.kind, "roadwork");
  assert.deepEqual(item.plannedClosure, {
    validFrom: getIsoTime(10),
    validTo: getIsoTime(12),
  });
});

test("keeps planned work, with its start in validFrom", () => {
  const item = parseTrafficItem({
    types: ["roadwork", "closure"],
    startsInHours: 10,
  });

  assert.deepEqual([item.kind, item.validFrom], ["closure", getIsoTime(10)]);
});

for (const type of ["obstacle", "restriction", "notice", "ferryCancelled"]) {
  test(`maps the type ${type} to a disruption`, () => {
    assert.equal(parseTrafficItem({ types: [type] }).kind, "disruption");
  });
}

test("labels an unknown type with its MessageCode", () => {
  const item = parseTrafficItem({
    MessageType: "Ny typ",
    MessageCode: "Drönare",
  });

  assert.deepEqual([item.kind, item.title], ["disruption", "Drönare"]);
});

test("keeps each distinct message of the siblings once", () => {
  const item = parseTrafficItem({
    Message: "Omledning.",
    types: [
      "roadwork",
      "laneClosure",
      ["speedLimit", { Message: "Kör sakta." }],
    ],
  });

  assert.equal(item.body, "Omledning.\n\nKör sakta.");
});

test("shows severity as a label, never as a level", () => {
  const item = parseTrafficItem({
    SeverityCode: 5,
    SeverityText: "Mycket stor påverkan",
  });

  assert.deepEqual(
    [item.level, item.severityText],
    ["none", "Mycket stor påverkan"],
  );
});

test("ValidUntilFurtherNotice overrides an EndTime", () => {
  assert.equal(
    parseTrafficItem({ endsInHours: -1, ValidUntilFurtherNotice: true })
      .validTo,
    null,
  );
});

test("a ferry route is titled by its Header and published at its VersionTime", () => {
  const item = parseTrafficItem({
    types: ["ferryCancelled"],
    Header: "Hemsöleden",
    CreationTime: "1999-01-04T08:00:00.000+01:00",
    updatedInHours: -1,
  });

  assert.deepEqual(
    [item.title, item.publishedAt],
    ["Hemsöleden", getIsoTime(-1)],
  );
});

test("a republication does not change the item", () => {
  const situation = createSituation({ now: NOW });

  assert.deepEqual(
    parseWireSituation({ ...situation, PublicationTime: getIsoTime(0) }),
    parseWireSituation(situation),
  );
});

test("uses WebLink only if it is http(s)", () => {
  assert.equal(
    parseTrafficItem({ WebLink: "http://example.se/leden" }).sourceUrl,
    "http://example.se/leden",
  );
  assert.match(
    parseTrafficItem({ WebLink: "javascript:void(0)" }).sourceUrl,
    /^https:\/\/www\.trafikverket\.se/,
  );
});

test("refuses an unreadable time and names the field", () => {
  assert.throws(() => parseTrafficItem({ EndTime: "i morgon" }), /EndTime/);
});

test("property: any Message comes out unchanged", () => {
  assertProperty(sourceText, (Message) =>
    assert.equal(parseTrafficItem({ Message }).body, Message),
  );
});

test("property: a damaged situation is refused, dropped or a valid FeedItem", () => {
  const situation = createSituation({
    now: NOW,
    types: ["accident", "closure"],
    Message: "Olycka.",
    line: [
      [17.3, 62.39],
      [17.31, 62.4],
    ],
  });

  assertProperty(mutateJson(situation), (damagedSituation) => {
    let item;
    try {
      item = parseWireSituation(damagedSituation);
    } catch (error) {
      assert.equal(error.name, "Error", error.stack);
      return;
    }
    if (item) assertFeedItem(item);
  });
});
