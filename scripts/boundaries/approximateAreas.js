import { createRequire } from "node:module";
import { Delaunay } from "d3-delaunay";
import { feature as decodeFeature } from "topojson-client";
import { runMapshaper } from "./runMapshaper.js";

const SOUTH_WEST = [10.5, 55];
const NORTH_EAST = [24.5, 69.2];
const NEIGHBOR_NAMES = [
  "Åland",
  "Denmark",
  "Estonia",
  "Finland",
  "Latvia",
  "Lithuania",
  "Norway",
];
const RADIANS_PER_DEGREE = Math.PI / 180;

// Mercator keeps local distances equal in all directions, which Voronoi cells depend on.
function projectToMercator([lon, lat]) {
  return [
    lon * RADIANS_PER_DEGREE,
    Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}

function unprojectFromMercator([x, y]) {
  return [x / RADIANS_PER_DEGREE, Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE];
}

function createVoronoiCells(localities) {
  const points = localities.map(({ position }) => projectToMercator(position));
  const bounds = [SOUTH_WEST, NORTH_EAST].flatMap(projectToMercator);
  const voronoi = Delaunay.from(points).voronoi(bounds);
  return {
    type: "FeatureCollection",
    features: [...voronoi.cellPolygons()].map((ring) => ({
      type: "Feature",
      properties: { kommunkod: localities[ring.index].code },
      geometry: {
        type: "Polygon",
        coordinates: [ring.map(unprojectFromMercator)],
      },
    })),
  };
}

function readNeighborCountries() {
  const world = createRequire(import.meta.url)(
    "world-atlas/countries-10m.json",
  );
  return decodeFeature(world, {
    type: "GeometryCollection",
    geometries: world.objects.countries.geometries.filter(({ properties }) =>
      NEIGHBOR_NAMES.includes(properties.name),
    ),
  });
}

/** Gives each point to the municipality of its nearest locality, except on foreign land. */
export function createApproximateAreas(localities) {
  return runMapshaper(
    "-i cells.json -dissolve kommunkod -erase neighbors.json -o output.json",
    {
      "cells.json": createVoronoiCells(localities),
      "neighbors.json": readNeighborCountries(),
    },
  );
}
