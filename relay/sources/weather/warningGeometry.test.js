import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { getMunicipalityCodesInCounty } from "@vardkase/domain/municipalities.js";
import {
  createCollection,
  createSquare,
  createWarning,
  parseWeatherItem,
  parseWeatherJson,
  SOLLEFTEA_LINE,
  SUNDSVALL_SQUARE,
} from "../../../dev/testing/weatherParsing.js";

const COUNTY_CODES = getMunicipalityCodesInCounty("22");

describe("municipalities", () => {
  it("takes those that the polygon intersects, even away from their centre", () => {
    assert.deepEqual(parseWeatherItem({ geometry: SUNDSVALL_SQUARE }).areas, [
      "2281",
    ]);
  });

  it("takes only those in the listed counties", () => {
    assert.deepEqual(
      parseWeatherItem({ geometry: createSquare(13, 61, 7) }).areas,
      COUNTY_CODES,
    );
  });

  it("pads a one-digit county id", () => {
    assert.deepEqual(parseWeatherItem({ areaIds: [9], geometry: null }).areas, [
      "0980",
    ]);
  });

  it("takes the whole county if the polygon matches none", () => {
    assert.deepEqual(
      parseWeatherItem({ geometry: createSquare(13, 56) }).areas,
      COUNTY_CODES,
    );
  });

  it("takes the whole county on approximate boundaries", () => {
    const boundaries = createBoundaries({
      ...boundariesFile,
      boundarySource: "approximate",
    });
    const { items } = parseWeatherJson(
      [createWarning({ geometry: SUNDSVALL_SQUARE })],
      boundaries,
    );
    assert.deepEqual(items[0].areas, COUNTY_CODES);
  });

  it("gives a gale at sea no municipality and does not make it nationwide", () => {
    const item = parseWeatherItem({ areaIds: [43, 58] });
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
      const item = parseWeatherItem(options);
      assert.deepEqual([item.geometry.type, item.areas], [type, expectedCodes]);
    });
  }

  it("closes an open ring", () => {
    const geometry = {
      type: "Polygon",
      coordinates: [coordinates[0].slice(0, 4)],
    };
    assert.equal(
      parseWeatherItem({ geometry }).geometry.coordinates[0].length,
      5,
    );
  });

  it("rounds coordinates", () => {
    const { geometry } = parseWeatherItem({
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
      const item = parseWeatherItem({ area });
      assert.deepEqual([item.geometry, item.areas], [null, COUNTY_CODES]);
    });
  }
});
