import { createBoundaries } from "@vardkase/domain/boundaries.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { feature as decodeFeature, merge } from "topojson-client";
import { boundaries } from "~/location/boundaries";
import { createShapes, LOCAL_DETAIL_LEVEL, simplifyShape } from "./shapes";

/** False while the municipalities are approximate cells, whose edges must not be drawn as borders. */
export const HAS_OFFICIAL_BORDERS = boundaries.boundarySource === "official";

const levels = [];

// Required on first use, so that it does not delay the app's start.
function readShapesFile() {
  return require("~/assets/map/shapes.json");
}

function getLevel(detailLevel) {
  const { boundarySource, levels: topologies } = readShapesFile();
  const topology = topologies[detailLevel];
  levels[detailLevel] ??= {
    topology,
    land: createBoundaries({ boundarySource, topology }),
    shapesByName: new Map(),
  };
  return levels[detailLevel];
}

/** Returns `[name, lon, lat]` for each town, the most prominent first. */
export function getTowns() {
  return readShapesFile().towns;
}

function getCachedShapes({ shapesByName }, name, decodeGeoJson) {
  if (!shapesByName.has(name))
    shapesByName.set(name, createShapes(decodeGeoJson()));
  return shapesByName.get(name);
}

/** Returns `{ code, shapes }` for each municipality whose land can lie in `bbox`. */
export function getMunicipalityShapes(bbox, detailLevel) {
  const level = getLevel(detailLevel);
  return level.land.findCodesInBbox(bbox).map((code) => ({
    code,
    shapes: getCachedShapes(level, code, () => level.land.getGeometry(code)),
  }));
}

/** Returns the shapes of `name`, which is "abroad", "countyLines" or "outline". */
export function getBaseShapes(name, detailLevel) {
  const level = getLevel(detailLevel);
  return getCachedShapes(level, name, () =>
    decodeFeature(level.topology, level.topology.objects[name]),
  );
}

function mergeTopology(topology, codes) {
  const entries = topology.objects.municipalities.geometries;
  const codeSet = new Set(codes);
  return createShapes(
    merge(
      topology,
      entries.filter(({ id }) => codeSet.has(id)),
    ),
  );
}

/** Returns the municipalities `codes` (default: all) as one area. */
export function mergeMunicipalities(
  detailLevel,
  codes = MUNICIPALITIES.map(({ code }) => code),
) {
  // Official borders include the water, so no quay or islet falls outside a warning.
  return HAS_OFFICIAL_BORDERS
    ? mergeTopology(boundaries.topology, codes).map((shape) =>
        simplifyShape(shape, detailLevel),
      )
    : mergeTopology(getLevel(detailLevel).topology, codes);
}

/** Returns the municipality at `point`, or null abroad and over 1 km from land. */
export function findLandMunicipalityCode(point) {
  return getLevel(LOCAL_DETAIL_LEVEL).land.findMunicipalityCode(point);
}
