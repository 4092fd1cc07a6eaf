import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import shapesFile from "~/assets/map/shapes.json";
import { boundaries } from "~/location/boundaries";
import { SUNDSVALL_POSITION } from "../../dev/services/fakeLocation";
import {
  createVma,
  createWeatherWarning,
  getIsoTime,
  SUNDSVALL,
} from "../../dev/testing/fixtures";
import {
  createAreaWarning,
  createRing,
  createViewport,
  INLAND_POINT,
  SEA_POINT,
} from "../../dev/testing/mapFixtures";
import {
  createPoliceItem,
  createTrafficItem,
} from "../../dev/testing/trafficFixtures";
import { findAreaItemsAt, findAreaItemsInView } from "./hitTest";
import { getItemFrame, getItemShapes } from "./itemGeometry";
import { findLandMunicipalityCode } from "./land";
import { isOngoing } from "./layers";
import { createOverlays } from "./overlays";
import { getDetailLevel } from "./shapes";

const LINE = {
  type: "LineString",
  coordinates: [
    [17.6, 62.0],
    [17.6, 62.8],
  ],
};
const RING_WITH_HOLE = [
  createRing(INLAND_POINT, 0.2),
  createRing(INLAND_POINT, 0.1),
];

function findItemsAt(areaItems, point) {
  const viewport = createViewport(point);
  const { areas } = createOverlays({ viewport, areaItems });
  return findAreaItemsAt(areas, point, viewport.zoom);
}

describe("a tap", () => {
  const polygon = { type: "Polygon", coordinates: RING_WITH_HOLE };
  const multiPolygon = {
    type: "MultiPolygon",
    coordinates: [RING_WITH_HOLE, [createRing(SEA_POINT, 0.05)]],
  };
  const multiLine = {
    type: "MultiLineString",
    coordinates: [LINE.coordinates],
  };
  const collection = {
    type: "GeometryCollection",
    geometries: [polygon, LINE],
  };

  test.each([
    ["inside a polygon", polygon, { lat: 62.6, lon: 16.9 }, 1],
    ["in a polygon's hole", polygon, INLAND_POINT, 0],
    ["outside a polygon", polygon, SEA_POINT, 0],
    ["in the second part of a multipolygon", multiPolygon, SEA_POINT, 1],
    ["7 dp from a line", LINE, { lat: 62.4, lon: 17.62 }, 1],
    ["36 dp from a line", LINE, { lat: 62.4, lon: 17.7 }, 0],
    ["on a multiline", multiLine, { lat: 62.4, lon: 17.6 }, 1],
    ["on the line of a collection", collection, { lat: 62.4, lon: 17.6 }, 1],
    [
      "in the municipality of a warning without geometry",
      null,
      SUNDSVALL_POSITION,
      1,
    ],
  ])("%s", (_, geometry, point, expectedCount) => {
    expect(
      findItemsAt([createWeatherWarning({ geometry })], point),
    ).toHaveLength(expectedCount);
  });

  test("on overlapping warnings finds the highest level first", () => {
    const items = ["yellow", "red", "orange"].map((level) =>
      createAreaWarning({ level }),
    );

    expect(findItemsAt(items, INLAND_POINT).map(({ level }) => level)).toEqual([
      "red",
      "orange",
      "yellow",
    ]);
  });
});

test.each([
  ["its own municipality", {}, SUNDSVALL_POSITION, 1],
  ["another municipality", {}, { lat: 63.18, lon: 14.64 }, 0],
  ["the open sea", {}, { lat: 62.0, lon: 18.8 }, 0],
  [
    "Gotland if it is nationwide",
    { isNationwide: true, areas: [] },
    { lat: 57.5, lon: 18.5 },
    1,
  ],
])("a VMA's coverage of %s", (_, fields, point, expectedCount) => {
  expect(findItemsAt([createVma(fields)], point)).toHaveLength(expectedCount);
});

test("a warning that covers the whole view counts as in view", () => {
  const viewport = createViewport({ ...INLAND_POINT, zoom: 17 });
  const { areas } = createOverlays({
    viewport,
    areaItems: [createAreaWarning()],
  });

  expect(findAreaItemsInView(areas, viewport)).toHaveLength(1);
});

test.each([[[]], [["9999"]]])(
  "an item with no geometry and the areas %j has no frame",
  (areas) => {
    expect(getItemFrame(createWeatherWarning({ areas }))).toBeNull();
  },
);

test("a polygon has fewer vertices and another key at country zoom", () => {
  const ring = Array.from({ length: 361 }, (_, degrees) => {
    const angle = ((degrees % 360) * Math.PI) / 180;
    return [17 + Math.cos(angle), 62 + Math.sin(angle) / 2];
  });
  const item = createWeatherWarning({
    geometry: { type: "Polygon", coordinates: [ring] },
  });

  const [[country], [street]] = [5, 16].map((zoom) =>
    getItemShapes(item, getDetailLevel(zoom)),
  );

  expect(street.rings).toEqual([ring]);
  expect(country.rings[0].length).toBeLessThan(40);
  expect(country.key).not.toBe(street.key);
});

test("an area smaller than the tolerance survives simplification", () => {
  const coordinates = [createRing(INLAND_POINT, 0.0005)];
  const item = createWeatherWarning({
    geometry: { type: "Polygon", coordinates },
  });

  expect(getItemShapes(item, getDetailLevel(4))[0].rings).toEqual(coordinates);
});

test("at country zoom every municipality is shaded by its own index", () => {
  // Each code stands in for its index, so that a shape can be traced to its municipality.
  const codes = MUNICIPALITIES.map(({ code }) => code);
  const fireRiskIndexes = Object.fromEntries(codes.map((code) => [code, code]));

  const { shading } = createOverlays({
    viewport: createViewport({ zoom: 4 }),
    fireRiskIndexes,
  });

  expect([...new Set(shading.map(({ riskIndex }) => riskIndex))]).toEqual(
    codes,
  );
});

test.each([
  ["central Sundsvall", SUNDSVALL_POSITION, SUNDSVALL],
  ["the island of Öckerö", { lat: 57.711, lon: 11.648 }, "1407"],
  ["Vaxholm", { lat: 59.403, lon: 18.345 }, "0187"],
  ["the sea off Sundsvall", SEA_POINT, null],
  ["the sea east of Gotland", { lat: 57.4, lon: 19.8 }, null],
  ["Oslo", { lat: 59.91, lon: 10.75 }, null],
  ["Copenhagen harbour", { lat: 55.69, lon: 12.61 }, null],
])("the municipality on land at %s", (_, point, expectedCode) => {
  expect(findLandMunicipalityCode(point)).toBe(expectedCode);
});

test("every municipal seat lies on its own land", () => {
  const misplaced = MUNICIPALITIES.filter(
    ({ code }) => findLandMunicipalityCode(boundaries.getCenter(code)) !== code,
  );

  expect(misplaced).toEqual([]);
});

test("the bundled shapes come from the same source as the boundaries", () => {
  expect(shapesFile.boundarySource).toBe(boundaries.boundarySource);
});

test.each([
  ["a current roadwork", () => createTrafficItem(), true],
  [
    "a planned roadwork",
    () => createTrafficItem({ validFrom: getIsoTime(5) }),
    false,
  ],
  ["a police event from today", () => createPoliceItem({ hoursAgo: 23 }), true],
  ["an older police event", () => createPoliceItem({ hoursAgo: 25 }), false],
  [
    "a police summary",
    () => createPoliceItem({ eventType: "Sammanfattning natt" }),
    false,
  ],
  [
    "an upcoming warning",
    () => createWeatherWarning({ validFrom: getIsoTime(5) }),
    true,
  ],
  ["a withdrawn VMA", () => createVma({ endedAt: getIsoTime() }), false],
])("whether the map shows %s", (_, createItem, isExpected) => {
  expect(isOngoing(createItem(), Date.now())).toBe(isExpected);
});
