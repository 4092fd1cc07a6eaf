import { createViewport, MAP_SIZE } from "../../dev/testing/mapFixtures";
import {
  createProjection,
  fitBbox,
  MAX_ZOOM,
  panViewport,
  scaleViewport,
  SWEDEN_BBOX,
  unprojectPoint,
} from "./viewport";

function createPointMatcher({ x, y }) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

test("the projection is Google's: at zoom 1, 60° N and 90° E lie 107.3 dp up and 128 dp right", () => {
  const project = createProjection({
    lat: 0,
    lon: 0,
    zoom: 1,
    width: 0,
    height: 0,
  });

  expect(project(90, 60)).toEqual(createPointMatcher({ x: 128, y: -107.3154 }));
});

test("a pan keeps the dragged point under the finger", () => {
  const viewport = createViewport();
  const { lat, lon } = unprojectPoint(viewport, { x: 100, y: 200 });

  const camera = panViewport(viewport, { x: 40, y: -70 });

  expect(createProjection({ ...viewport, ...camera })(lon, lat)).toEqual(
    createPointMatcher({
      x: 140,
      y: 130,
    }),
  );
});

test("a pinch keeps its focus in place", () => {
  const viewport = createViewport();
  const focus = { x: 60, y: 500 };
  const { lat, lon } = unprojectPoint(viewport, focus);

  const camera = scaleViewport(viewport, 4, focus);

  expect(camera.zoom).toBe(viewport.zoom + 2);
  expect(createProjection({ ...viewport, ...camera })(lon, lat)).toEqual(
    createPointMatcher(focus),
  );
});

test("a pinch stops at the maximum zoom", () => {
  expect(scaleViewport(createViewport(), 1e9, { x: 0, y: 0 }).zoom).toBe(
    MAX_ZOOM,
  );
});

test("a pan cannot lose Sweden", () => {
  const camera = panViewport(createViewport(), { x: 1e6, y: -1e6 });

  expect(camera).toMatchObject({ lat: 54, lon: 8 });
});

test("a fitted bbox touches the padding on its tighter axis", () => {
  const [west, south, east, north] = SWEDEN_BBOX;

  const camera = fitBbox(SWEDEN_BBOX, MAP_SIZE, { padding: 20, maxZoom: 10 });

  const project = createProjection({ ...camera, ...MAP_SIZE });
  expect(project(west, north).y).toBeCloseTo(20);
  expect(project(east, south).y).toBeCloseTo(MAP_SIZE.height - 20);
  expect(project(west, north).x).toBeGreaterThan(20);
});

test("a single point is fitted at maxZoom", () => {
  const camera = fitBbox([17, 62, 17, 62], MAP_SIZE, {
    padding: 20,
    maxZoom: 13,
  });

  expect(camera.zoom).toBe(13);
});
