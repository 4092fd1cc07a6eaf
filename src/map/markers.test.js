import { SUNDSVALL_POSITION } from "../../dev/services/fakeLocation";
import { generateShelters } from "../../dev/stub/data/generateShelters";
import { createVma } from "../../dev/testing/fixtures";
import { createPolicePin, createViewport } from "../../dev/testing/mapFixtures";
import { createShelterRegister } from "../../dev/testing/shelterFixtures";
import { createTrafficItem } from "../../dev/testing/trafficFixtures";
import { PIN_BITMAPS } from "../assets/pins";
import { findClusterMembers } from "./clusters";
import { expandCluster } from "./hitTest";
import { createLabels } from "./labels";
import { createMemberMarker } from "./markers";
import { createOverlays } from "./overlays";
import { getBitmapName, PIN_SIZE, PIN_TYPE_BY_LAYER, PIN_TYPES } from "./pins";
import { createItemPointSet, createShelterPointSet } from "./pointSets";
import { createProjection, getViewportBbox, isInBbox } from "./viewport";

const SHELTER_COUNT = 8000;
const STOCKHOLM = { lat: 59.33, lon: 18.06 };
const COUNTRY = { lat: 62.8, lon: 17.5, zoom: 4.5 };
const createShelterSet = (shelters) =>
  createShelterPointSet(createShelterRegister(shelters));
const nationalSet = createShelterSet(
  generateShelters({ count: SHELTER_COUNT }),
);

function getMarkers(pointSets, viewportFields) {
  const viewport = createViewport(viewportFields);
  return createOverlays({ viewport, pointSets }).markers;
}

test("at country zoom the clusters count every shelter once", () => {
  const markers = getMarkers([nationalSet], COUNTRY);

  expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(
    SHELTER_COUNT,
  );
});

test.each([6, 9, 10, 13, 16])(
  "at zoom %i each shelter in view belongs to exactly one marker",
  (zoom) => {
    const bbox = getViewportBbox(createViewport({ ...STOCKHOLM, zoom }));
    const expectedIds = Array.from({ length: SHELTER_COUNT }, (_, index) =>
      nationalSet.getMember(index),
    )
      .filter(({ lon, lat }) => isInBbox(lon, lat, bbox))
      .map(({ id }) => id);

    const members = getMarkers([nationalSet], { ...STOCKHOLM, zoom }).flatMap(
      ({ member, cluster }) =>
        member ??
        findClusterMembers(cluster).indexes.map(nationalSet.getMember),
    );

    const actualIds = members
      .filter(({ lon, lat }) => isInBbox(lon, lat, bbox))
      .map(({ id }) => id);
    expect(expectedIds.length).toBeGreaterThan(0);
    expect(actualIds.sort()).toEqual(expectedIds.sort());
  },
);

test("a tablet's view of a city has at most 200 markers", () => {
  const tablet = { ...STOCKHOLM, zoom: 13, width: 1400, height: 1400 };

  const { length } = getMarkers([nationalSet], tablet);

  expect(length).toBeGreaterThan(100);
  expect(length).toBeLessThanOrEqual(200);
});

test("a police pin moves aside for a shelter, which keeps its exact position", () => {
  const police = createItemPointSet("police", [
    createPolicePin(SUNDSVALL_POSITION),
  ]);
  const project = createProjection(createViewport());

  const [policePin, shelterPin] = getMarkers([
    police,
    createShelterSet([SUNDSVALL_POSITION]),
  ]);

  const [first, second] = [policePin, shelterPin].map(({ lon, lat }) =>
    project(lon, lat),
  );
  expect(shelterPin).toMatchObject(SUNDSVALL_POSITION);
  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(
    PIN_SIZE,
  );
});

test("repeated taps on the largest cluster zoom in every time and end in a list or in pins", () => {
  let viewport = createViewport(COUNTRY);
  const zooms = [];

  while (viewport !== null) {
    zooms.push(Math.floor(viewport.zoom));
    const [largest] = getMarkers([nationalSet], viewport).sort(
      (first, second) => second.count - first.count,
    );
    const { camera } = largest.cluster
      ? expandCluster(largest.cluster, viewport)
      : {};
    viewport = camera ? createViewport(camera) : null;
  }

  expect(zooms.length).toBeGreaterThan(3);
  expect(zooms).toEqual(
    [...new Set(zooms)].sort((first, second) => first - second),
  );
});

test("a cluster whose members share one point expands to a list at any zoom", () => {
  const [{ cluster }] = getMarkers([createShelterSet([{}, {}, {}])]);

  expect(expandCluster(cluster, createViewport()).members).toHaveLength(3);
});

test("the selected shelter is drawn on its own inside a cluster", () => {
  const pointSet = createShelterSet([{}, {}]);
  const selectedMarker = createMemberMarker(pointSet.getMember(0));

  const overlays = createOverlays({
    viewport: createViewport(),
    pointSets: [pointSet],
    selectedMarker,
  });

  expect(overlays.selectedMarker).toBe(selectedMarker);
  expect(overlays.markers).toMatchObject([{ count: 2 }]);
});

test.each([
  [5, ["vma"]],
  [12, []],
])("at zoom %i a local VMA has the pins %j", (zoom, expectedTypes) => {
  const { markers } = createOverlays({
    viewport: createViewport({ zoom }),
    areaItems: [createVma()],
  });

  expect(markers.map(({ type }) => type)).toEqual(expectedTypes);
});

test("a traffic item of an unknown kind gets the general traffic pin", () => {
  const marker = createMemberMarker(createTrafficItem({ kind: "ferry" }));

  expect(marker).toMatchObject({ layer: "traffic", type: "disruption" });
});

test("every pin type and cluster size has a bitmap", () => {
  const markers = [
    ...Object.keys(PIN_TYPES).map((type) => ({ type, count: 1 })),
    ...Object.keys(PIN_TYPE_BY_LAYER).flatMap((layer) =>
      [2, 9, 10, 99, 100, 63_000].map((count) => ({ layer, count })),
    ),
  ];

  expect(
    markers.map(getBitmapName).filter((name) => !(name in PIN_BITMAPS)),
  ).toEqual([]);
});

test("a town's name moves out from under a pin", () => {
  const viewport = createViewport();
  const findLabel = (markers) =>
    createLabels(viewport, { markers }).find(
      ({ text }) => text === "Sundsvall",
    );

  expect(findLabel([SUNDSVALL_POSITION]).y - findLabel([]).y).toBeGreaterThan(
    PIN_SIZE / 2,
  );
});
