import { findClusterMembers } from "./clusters";
import { HALO_SIZE } from "./pins";
import { doesShapeIntersect } from "./shapes";
import {
  constrainCamera,
  createProjection,
  fitBbox,
  getViewportBbox,
  MAX_ZOOM,
} from "./viewport";

// A square of this size around a tap counts as hit, so that a line or a small area can be opened.
const AREA_TOUCH_SIZE_DP = 24;
const CLUSTER_FIT = { padding: 72, maxZoom: 17 };
// Members within about 10 m count as sharing one point.
const SHARED_POINT_DEGREES = 0.0001;

/** Returns the items of the `areas` that are visible in `viewport`, the highest level first. */
export function findAreaItemsInView(areas, viewport) {
  const bbox = getViewportBbox(viewport);
  return areas
    .filter(({ shapes }) =>
      shapes.some((shape) => doesShapeIntersect(shape, bbox)),
    )
    .map(({ item }) => item)
    .reverse();
}

/** Returns the items of the `areas` under a tap at `{ lat, lon }`, the highest level first. */
export function findAreaItemsAt(areas, { lat, lon }, zoom) {
  const size = { width: AREA_TOUCH_SIZE_DP, height: AREA_TOUCH_SIZE_DP };
  return findAreaItemsInView(areas, { lat, lon, zoom, ...size });
}

/** Returns the nearest marker whose touch target holds `{ x, y }`, or null. */
export function findMarkerAt(markers, viewport, { x, y }) {
  const project = createProjection(viewport);
  let nearest = { marker: null, distance: HALO_SIZE / 2 };
  for (const marker of markers) {
    const point = project(marker.lon, marker.lat);
    const distance = Math.hypot(point.x - x, point.y - y);
    if (distance <= nearest.distance) nearest = { marker, distance };
  }
  return nearest.marker;
}

/** Returns `{ camera }` that zooms in on `cluster`, or `{ members }` if no zoom would split it. */
export function expandCluster(cluster, viewport) {
  const { indexes, bbox } = findClusterMembers(cluster);
  const extent = Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]);
  const minZoom = Math.floor(viewport.zoom) + 1;
  if (extent < SHARED_POINT_DEGREES || minZoom > MAX_ZOOM)
    return { members: indexes.map(cluster.pointSet.getMember) };

  const camera = fitBbox(bbox, viewport, CLUSTER_FIT);
  return {
    camera: constrainCamera({
      ...camera,
      zoom: Math.max(camera.zoom, minZoom),
    }),
  };
}
