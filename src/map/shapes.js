import { bbox as computeBbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { flattenEach } from "@turf/meta";
import { doBboxesOverlap } from "@vardkase/domain/boundaries.js";
import { clipPolygon, clipPolyline } from "lineclip";
import simplify from "simplify-js";

// A shape is one polygon or line: `{ key, isLine, rings, bbox }`. A polygon's first ring is its
// outline and the others are holes; a line has one. `key` differs whenever the coordinates do,
// because Google's iOS polygon ignores new coordinates of the same count.

// `tolerance` is in degrees of latitude, and about 1 dp at `maxZoom`.
const DETAIL_LEVELS = [
  { maxZoom: 6.5, tolerance: 0.01 },
  { maxZoom: 9, tolerance: 0.002 },
  { maxZoom: Infinity, tolerance: 0 },
];
export const COUNTY_DETAIL_LEVEL = 1;
export const LOCAL_DETAIL_LEVEL = 2;
const MIN_RING_LENGTH = 4;
// A degree of longitude is about half as long as one of latitude in Sweden.
export const LONGITUDE_SCALE = 0.5;

let shapeCount = 0;

/** Returns the level of detail for `zoom`: 0 (country), 1 (county) or 2 (local). */
export function getDetailLevel(zoom) {
  return DETAIL_LEVELS.findIndex(({ maxZoom }) => zoom < maxZoom);
}

function createShape(isLine, rings, bbox) {
  shapeCount += 1;
  return { key: `shape-${shapeCount}`, isLine, rings, bbox };
}

/** Splits any GeoJSON into shapes. Points are left out. */
export function createShapes(geoJson) {
  const shapes = [];
  flattenEach(geoJson, ({ geometry }) => {
    if (!geometry || geometry.type === "Point") return;
    const isLine = geometry.type === "LineString";
    const rings = isLine ? [geometry.coordinates] : geometry.coordinates;
    shapes.push(createShape(isLine, rings, computeBbox(geometry)));
  });
  return shapes;
}

function simplifyRing(ring, tolerance) {
  const points = simplify(
    ring.map((position) => ({
      x: position[0] * LONGITUDE_SCALE,
      y: position[1],
      position,
    })),
    tolerance,
  );
  // A ring smaller than the tolerance would collapse, and a small warning area must stay visible.
  return points.length < MIN_RING_LENGTH
    ? ring
    : points.map(({ position }) => position);
}

export function simplifyShape(shape, detailLevel) {
  const { tolerance } = DETAIL_LEVELS[detailLevel];
  if (tolerance === 0) return shape;
  const rings = shape.rings.map((ring) => simplifyRing(ring, tolerance));
  return createShape(shape.isLine, rings, shape.bbox);
}

export function selectShapes(shapes, bbox) {
  return shapes.filter((shape) => doBboxesOverlap(shape.bbox, bbox));
}

/** Returns the bbox around all `shapes`. */
export function getShapesBbox(shapes) {
  return [Math.min, Math.min, Math.max, Math.max].map((getExtreme, index) =>
    getExtreme(...shapes.map(({ bbox }) => bbox[index])),
  );
}

/** Returns the rings of a polygon, or the sections of a line, that lie inside `bbox`. */
export function clipShape(shape, bbox) {
  const isInside = shape.bbox.every((degrees, index) =>
    index < 2 ? degrees >= bbox[index] : degrees <= bbox[index],
  );
  if (isInside) return shape.rings;
  if (shape.isLine) return clipPolyline(shape.rings[0], bbox);
  return shape.rings
    .map((ring) => clipPolygon(ring, bbox))
    .filter((ring) => ring.length > 0);
}

/** Returns whether any part of `shape` lies inside `bbox`. */
export function doesShapeIntersect(shape, bbox) {
  if (!doBboxesOverlap(shape.bbox, bbox)) return false;
  if (shape.rings.some((ring) => clipPolyline(ring, bbox).length > 0))
    return true;
  // No edge crosses the bbox, so it lies wholly inside or wholly outside the shape.
  return (
    !shape.isLine &&
    booleanPointInPolygon(bbox.slice(0, 2), {
      type: "Polygon",
      coordinates: shape.rings,
    })
  );
}
