import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createDescriptions } from "../../../dev/stub/data/smhiWarning.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import {
  createCollection,
  createWarning,
  parseWeatherItem,
  parseWeatherJson,
  SOLLEFTEA_LINE,
  SUNDSVALL_SQUARE,
} from "../../../dev/testing/weatherParsing.js";

describe("fields", () => {
  it("maps a warning area to a FeedItem", () => {
    const item = parseWeatherItem({
      sections: {
        WHERE: { sv: "Kusten\n", en: "The coast" },
        AFFECT: { sv: "Kör sakta.\nHåll avstånd." },
      },
    });
    assert.deepEqual(item, {
      ...item,
      id: "smhi:1:10001:orange",
      incidentId: "smhi:1:10001",
      source: "weather",
      kind: "warning",
      level: "orange",
      eventType: "WIND_SNOW",
      title: "Snöfall och vind",
      body: "Var?\nKusten\n\nVad ska jag tänka på?\nKör sakta.\nHåll avstånd.",
      areaLabel: "Medelpads kustland",
      headings: [
        "Var?",
        "Vad ska jag tänka på?",
        "Where?",
        "What should I think about?",
      ],
      translations: {
        en: {
          title: "Snow and wind",
          body: "Where?\nThe coast\n\nWhat should I think about?\nKör sakta.\nHåll avstånd.",
          areaLabel: "The Medelpad coast",
        },
      },
      publishedAt: "2027-02-01T06:00:00.000Z",
      updatedAt: "2027-02-01T12:00:00.000Z",
      validFrom: "2027-02-01T10:00:00.000Z",
      validTo: "2027-02-02T06:00:00.000Z",
    });
  });

  it("changes id, but not incidentId, with the level", () => {
    const [orange, red] = ["orange", "red"].map((level) =>
      parseWeatherItem({ level }),
    );
    assert.notEqual(red.id, orange.id);
    assert.equal(red.incidentId, orange.incidentId);
  });

  it("keeps its id when it is republished", () => {
    assert.equal(
      parseWeatherItem({ publishedHoursAgo: 3 }).id,
      parseWeatherItem().id,
    );
  });

  it("gives each area of a warning its own level", () => {
    const warningAreas = ["yellow", "red", "none"].flatMap(
      (level, id) => createWarning({ id, level }).warningAreas,
    );
    const { items } = parseWeatherJson([{ ...createWarning(), warningAreas }]);
    assert.deepEqual(
      items.map((item) => item.level),
      ["yellow", "red", "none"],
    );
  });

  it("puts the text of a flood warning before that of its area", () => {
    const warning = {
      ...createWarning({ sections: { HAPPENS: { sv: "Vägar stängs." } } }),
      descriptions: createDescriptions({ INCIDENT: { sv: "Ån stiger." } }),
    };
    assert.equal(
      parseWeatherJson([warning]).items[0].body,
      "Händelsebeskrivning\nÅn stiger.\n\nVad händer?\nVägar stängs.",
    );
  });

  it("shows a reworded heading as given", () => {
    const descriptions = [
      { title: { sv: "Tänk på", code: "AFFECT" }, text: { sv: "Halka" } },
    ];
    assert.equal(parseWeatherItem({ descriptions }).body, "Tänk på\nHalka");
  });

  it("keeps an unknown event, without a translation if it has no English", () => {
    const item = parseWeatherItem({
      event: { sv: "Askmoln", code: "ASH" },
      sections: {},
    });
    assert.deepEqual([item.eventType, item.translations], ["ASH", {}]);
  });

  it("has fallbacks for the optional fields", () => {
    const item = parseWeatherItem({
      endsInHours: null,
      created: undefined,
      eventDescription: undefined,
      areaName: null,
    });
    assert.deepEqual(
      [item.validTo, item.publishedAt, item.title, item.areaLabel],
      [null, item.updatedAt, "Snöfall och vind", "Västernorrlands län"],
    );
  });
});

describe("broken responses", () => {
  const malformedWarnings = {
    "an unknown level": createWarning({ warningLevel: { code: "PURPLE" } }),
    "no affected areas": createWarning({ affectedAreas: [] }),
    "no list of areas": { id: 2 },
  };
  for (const [name, warning] of Object.entries(malformedWarnings)) {
    it(`skips a warning with ${name} and keeps the rest`, () => {
      const { items, skippedCount } = parseWeatherJson([
        warning,
        createWarning(),
      ]);
      assert.deepEqual([items.length, skippedCount], [1, 1]);
    });
  }

  it("throws if every area is malformed", () => {
    assert.throws(() => parseWeatherJson([{ id: 2 }]), /All 1 weather records/);
  });
});

describe("properties", () => {
  it("keeps any text unchanged", () => {
    assertProperty(sourceText, (sv) => {
      const item = parseWeatherItem({
        event: { sv },
        sections: { WHERE: { sv } },
        area: null,
      });
      assert.deepEqual([item.title, item.body], [sv, `Var?\n${sv}`]);
    });
  });

  it("returns valid items and accounts for any corrupted warning", () => {
    const intactWarning = createWarning({ id: 2, area: null });
    const warning = createWarning({
      area: createCollection(SUNDSVALL_SQUARE, SOLLEFTEA_LINE),
    });
    assertProperty(mutateJson(warning), (corruptedWarning) => {
      const { items, skippedCount } = parseWeatherJson([
        intactWarning,
        corruptedWarning,
      ]);
      items.forEach(assertFeedItem);
      assert.equal(items[0].incidentId, "smhi:2:10002");
      assert.ok(items.length + skippedCount >= 2);
    });
  });
});
