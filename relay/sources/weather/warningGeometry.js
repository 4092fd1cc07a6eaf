import {
  simplifyLine,
  simplifyPolygon,
} from "@vardkase/domain/simplifyGeometry.js";
import { compileSchema } from "../shared/records.js";

function createArraySchema(items, minItems = 1) {
  return { type: "array", items, minItems };
}

function createGeometrySchema(type, coordinates) {
  return {
    type: "object",
    required: ["type", "coordinates"],
    properties: { type: { const: type }, coordinates },
  };
}

// The bounds reject projected coordinates, which are in metres.
const POSITION_SCHEMA = createArraySchema(
  { type: "number", minimum: -180, maximum: 180 },
  2,
);
const LINE_SCHEMA = createArraySchema(POSITION_SCHEMA, 2);
const POLYGON_SCHEMA = createArraySchema(createArraySchema(POSITION_SCHEMA, 4));

const isUsableGeometry = compileSchema({
  anyOf: [
    createGeometrySchema("Polygon", POLYGON_SCHEMA),
    createGeometrySchema("MultiPolygon", createArraySchema(POLYGON_SCHEMA)),
    createGeometrySchema("LineString", LINE_SCHEMA),
    createGeometrySchema("MultiLineString", createArraySchema(LINE_SCHEMA)),
  ],
});

function closeRing(ring) {
  const [first, last] = [ring[0], ring.at(-1)];
  return first[0] === last[0] && first[1] === last[1] ? ring : [...ring, first];
}

function collectParts(geometries, partType) {
  return geometries.flatMap(({ type, coordinates }) => {
    if (type === partType) return [coordinates];
    return type === `Multi${partType}` ? coordinates : [];
  });
}

function mergeParts(partType, parts) {
  if (parts.length === 0) return [];
  return parts.length === 1
    ? [{ type: partType, coordinates: parts[0] }]
    : [{ type: `Multi${partType}`, coordinates: parts }];
}

function createGeometry(polygons, lines) {
  const geometries = [
    ...mergeParts("Polygon", polygons),
    ...mergeParts("LineString", lines),
  ];
  return geometries.length === 1
    ? geometries[0]
    : { type: "GeometryCollection", geometries };
}

/**
 * Merges SMHI's `area`, a Feature or FeatureCollection, into one GeoJSON geometry. Returns
 * `{ exact, simplified }`, or null if any part is unusable, since the rest would understate the area.
 */
export function parseWarningGeometry(area) {
  const features = Array.isArray(area?.features) ? area.features : [area];
  const geometries = features.map((feature) => feature?.geometry);
  const isUsable = geometries.every((geometry) => isUsableGeometry(geometry));
  if (geometries.length === 0 || !isUsable) return null;

  const polygons = collectParts(geometries, "Polygon").map((rings) =>
    rings.map(closeRing),
  );
  const lines = collectParts(geometries, "LineString");
  return {
    exact: createGeometry(polygons, lines),
    simplified: createGeometry(
      polygons.map(simplifyPolygon),
      lines.map(simplifyLine),
    ),
  };
}
