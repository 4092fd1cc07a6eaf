// A camera is `{ lat, lon, zoom }`, and a viewport is a camera with `width` and `height` in dp.
// Zoom levels are Google's: the Web Mercator world is 256 × 2^zoom dp wide.
// A bbox is `[west, south, east, north]`.

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
export const SWEDEN_BBOX = [10.9, 55.3, 24.2, 69.1];

/** Overlays extend this fraction of the viewport past each edge, so that a short pan reveals no gap. */
export const OVERSCAN_RATIO = 0.25;

const CAMERA_BBOX = [8, 54, 26, 70];
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getWorldSize(zoom) {
  return 256 * 2 ** zoom;
}

function projectLatitude(lat) {
  return -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

function unprojectLatitude(y) {
  return Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns a function from `lon, lat` to `{ x, y }` in dp from the viewport's top left corner. */
export function createProjection(viewport) {
  const worldSize = getWorldSize(viewport.zoom);
  const centerY = projectLatitude(viewport.lat);
  return (lon, lat) => ({
    x: ((lon - viewport.lon) / 360) * worldSize + viewport.width / 2,
    y: (projectLatitude(lat) - centerY) * worldSize + viewport.height / 2,
  });
}

/** The inverse of createProjection: returns `{ lat, lon }`. */
export function unprojectPoint(viewport, { x, y }) {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    lat: unprojectLatitude(
      projectLatitude(viewport.lat) + (y - viewport.height / 2) / worldSize,
    ),
    lon: viewport.lon + ((x - viewport.width / 2) / worldSize) * 360,
  };
}

export function getViewportBbox(viewport) {
  const southWest = unprojectPoint(viewport, { x: 0, y: viewport.height });
  const northEast = unprojectPoint(viewport, { x: viewport.width, y: 0 });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function addOverscan(viewport) {
  const scale = 1 + 2 * OVERSCAN_RATIO;
  return {
    ...viewport,
    width: viewport.width * scale,
    height: viewport.height * scale,
  };
}

export function getMetersPerDp({ lat, zoom }) {
  return (40_075_017 * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

export function isInBbox(lon, lat, bbox) {
  return lon >= bbox[0] && lon <= bbox[2] && lat >= bbox[1] && lat <= bbox[3];
}

/** Keeps the camera's centre near Sweden and its zoom within the limits. */
export function constrainCamera({ lat, lon, zoom }) {
  return {
    lat: clamp(lat, CAMERA_BBOX[1], CAMERA_BBOX[3]),
    lon: clamp(lon, CAMERA_BBOX[0], CAMERA_BBOX[2]),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Returns the camera after the map is dragged by `offset`. */
export function panViewport(viewport, offset) {
  const center = unprojectPoint(viewport, {
    x: viewport.width / 2 - offset.x,
    y: viewport.height / 2 - offset.y,
  });
  return constrainCamera({ ...center, zoom: viewport.zoom });
}

/** Returns the camera after the map is scaled by `scale` around the point `focus`. */
export function scaleViewport(viewport, scale, focus) {
  const zoom = clamp(viewport.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  return panViewport(
    { ...viewport, ...unprojectPoint(viewport, focus), zoom },
    { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 },
  );
}

/** Returns the camera that shows all of `bbox` in `size`, `padding` dp from its edges. */
export function fitBbox(bbox, size, { padding, maxZoom }) {
  const [west, south, east, north] = bbox;
  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const worldSize = Math.min(
    Math.max(size.width - 2 * padding, 1) / ((east - west) / 360),
    Math.max(size.height - 2 * padding, 1) / (bottom - top),
  );
  return {
    lat: unprojectLatitude((top + bottom) / 2),
    lon: (west + east) / 2,
    zoom: Math.min(Math.log2(worldSize / getWorldSize(0)), maxZoom),
  };
}
