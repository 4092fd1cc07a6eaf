import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { getMunicipalityCodesInCounty } from "@vardkase/domain/municipalities.js";
import {
  createDescriptions,
  createSmhiWarning,
} from "../../../dev/stub/data/smhiWarning.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import { parseWarnings } from "./parseWarnings.js";

const NOW = Date.parse("2027-02-01T12:00:00Z");
const COUNTY_CODES = getMunicipalityCodesInCounty("22");
const officialBoundaries = createBoundaries({
  ...boundariesFile,
  boundarySource: "official",
});

function createSquare(lon, lat, size = 0.01) {
  const offsets = [
    [0, 0],
    [size, 0],
    [size, size],
    [0, size],
    [0, 0],
  ];
  const ring = offsets.map(([x, y]) => [lon + x, lat + y]);
  return { type: "Polygon", coordinates: [ring] };
}

function createCollection(...geometries) {
  const features = geometries.map((geometry) => ({
    type: "Feature",
    geometry,
  }));
  return { type: "FeatureCollection", features };
}

const SUNDSVALL_SQUARE = createSquare(17.2, 62.36);
const SOLLEFTEA_LINE = {
  type: "LineString",
  coordinates: [
    [17.25, 63.16],
    [17.27, 63.17],
  ],
};

function createWarning(options) {
  return createSmhiWarning({ now: NOW, ...options });
}

function parseJson(json, boundaries = officialBoundaries) {
  return parseWarnings(json, { boundaries, logger: { warn() {} } });
}

function parseItem(options) {
  return parseJson([createWarning(options)]).items[0];
}

describe("fields", () => {
  it("maps a warning area to a FeedItem", () => {
    const item = parseItem({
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
      parseItem({ level }),
    );
    assert.notEqual(red.id, orange.id);
    assert.equal(red.incidentId, orange.incidentId);
  });

  it("keeps its id when it is republished", () => {
    assert.equal(parseItem({ publishedHoursAgo: 3 }).id, parseItem().id);
  });

  it("gives each area of a warning its own level", () => {
    const warningAreas = ["yellow", "red", "none"].flatMap(
      (level, id) => createWarning({ id, level }).warningAreas,
    );
    const { items } = parseJson([{ ...createWarning(), warningAreas }]);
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
      parseJson([warning]).items[0].body,
      "Händelsebeskrivning\nÅn stiger.\n\nVad händer?\nVägar stängs.",
    );
  });

  it("shows a reworded heading as given", () => {
    const descriptions = [
      { title: { sv: "Tänk på", code: "AFFECT" }, text: { sv: "Halka" } },
    ];
    assert.equal(parseItem({ descriptions }).body, "Tänk på\nHalka");
  });

  it("keeps an unknown event, without a translation if it has no English", () => {
    const item = parseItem({
      event: { sv: "Askmoln", code: "ASH" },
      sections: {},
    });
    assert.deepEqual([item.eventType, item.translations], ["ASH", {}]);
  });

  it("has fallbacks for the optional fields", () => {
    const item = parseItem({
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

describe("municipalities", () => {
  it("takes those that the polygon intersects, even away from their centre", () => {
    assert.deepEqual(parseItem({ geometry: SUNDSVALL_SQUARE }).areas, ["2281"]);
  });

  it("takes only those in the listed counties", () => {
    assert.deepEqual(
      parseItem({ geometry: createSquare(13, 61, 7) }).areas,
      COUNTY_CODES,
    );
  });

  it("pads a one-digit county id", () => {
    assert.deepEqual(parseItem({ areaIds: [9], geometry: null }).areas, [
      "0980",
    ]);
  });

  it("takes the whole county if the polygon matches none", () => {
    assert.deepEqual(
      parseItem({ geometry: createSquare(13, 56) }).areas,
      COUNTY_CODES,
    );
  });

  it("takes the whole county on approximate boundaries", () => {
    const boundaries = createBoundaries({
      ...boundariesFile,
      boundarySource: "approximate",
    });
    const { items } = parseJson(
      [createWarning({ geometry: SUNDSVALL_SQUARE })],
      boundaries,
    );
    assert.deepEqual(items[0].areas, COUNTY_CODES);
  });

  it("gives a gale at sea no municipality and does not make it nationwide", () => {
    const item = parseItem({ areaIds: [43, 58] });
    assert.deepEqual([item.areas, item.isNationwide], [[], false]);
    assert.equal(item.geometry.type, "Polygon");
  });
});

describe("geometry", () => {
  const { coordinates } = SUNDSVALL_SQUARE;
  const cases = [
    ["LineString", { geometry: SOLLEFTEA_LINE }, ["2283"]],
    [
      "MultiLineString",
      { area: createCollection(SOLLEFTEA_LINE, SOLLEFTEA_LINE) },
      ["2283"],
    ],
    [
      "MultiPolygon",
      {
        geometry: {
          type: "MultiPolygon",
          coordinates: [coordinates, coordinates],
        },
      },
      ["2281"],
    ],
    [
      "GeometryCollection",
      {
        area: {
          ...createCollection(SUNDSVALL_SQUARE, SOLLEFTEA_LINE),
          crs: {},
        },
      },
      ["2281", "2283"],
    ],
  ];
  for (const [type, options, expectedCodes] of cases) {
    it(`produces and matches a ${type}`, () => {
      const item = parseItem(options);
      assert.deepEqual([item.geometry.type, item.areas], [type, expectedCodes]);
    });
  }

  it("closes an open ring", () => {
    const geometry = {
      type: "Polygon",
      coordinates: [coordinates[0].slice(0, 4)],
    };
    assert.equal(parseItem({ geometry }).geometry.coordinates[0].length, 5);
  });

  it("rounds coordinates", () => {
    const { geometry } = parseItem({
      geometry: createSquare(17.123456, 62.123456, 1),
    });
    assert.deepEqual(geometry.coordinates[0][0], [17.123, 62.123]);
  });

  const unusableAreas = {
    "is missing": undefined,
    "is an empty collection": createCollection(),
    "is in metres": createCollection(createSquare(620000, 6920000)),
    "has an unusable part": createCollection(SUNDSVALL_SQUARE, null),
  };
  for (const [name, area] of Object.entries(unusableAreas)) {
    it(`warns the whole county if the area ${name}`, () => {
      const item = parseItem({ area });
      assert.deepEqual([item.geometry, item.areas], [null, COUNTY_CODES]);
    });
  }
});

describe("broken responses", () => {
  const malformedWarnings = {
    "an unknown level": createWarning({ warningLevel: { code: "PURPLE" } }),
    "no affected areas": createWarning({ affectedAreas: [] }),
    "no list of areas": { id: 2 },
  };
  for (const [name, warning] of Object.entries(malformedWarnings)) {
    it(`skips a warning with ${name} and keeps the rest`, () => {
      const { items, skippedCount } = parseJson([warning, createWarning()]);
      assert.deepEqual([items.length, skippedCount], [1, 1]);
    });
  }

  it("throws if every area is malformed", () => {
    assert.throws(() => parseJson([{ id: 2 }]), /All 1 weather records/);
  });
});

describe("properties", () => {
  it("keeps any text unchanged", () => {
    assertProperty(sourceText, (sv) => {
      const item = parseItem({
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
      const { items, skippedCount } = parseJson([
        intactWarning,
        corruptedWarning,
      ]);
      items.forEach(assertFeedItem);
      assert.equal(items[0].incidentId, "smhi:2:10002");
      assert.ok(items.length + skippedCount >= 2);
    });
  });
});
