import { bbox as computeBbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { feature as decodeFeature } from "topojson-client";
import { compareLocalities } from "./localities.js";
import { roundBboxOutward } from "./roundBboxOutward.js";
import { runMapshaper } from "./runMapshaper.js";
import { validateAreas } from "./validateAreas.js";

const SIMPLIFY_INTERVAL_METERS = 50;
// Grid steps across Sweden: about 8 m east to west and 15 m north to south.
const QUANTIZATION = 100_000;
const COORDINATE_SCALE = 10_000;

function createTopology(areas) {
  return runMapshaper(
    [
      "-i areas.json name=municipalities",
      "-dissolve kommunkod",
      `-simplify dp interval=${SIMPLIFY_INTERVAL_METERS} keep-shapes`,
      "-sort kommunkod",
      "-each 'innerPoint = [this.innerX, this.innerY]'",
      `-o output.json format=topojson id-field=kommunkod quantization=${QUANTIZATION}`,
    ].join(" "),
    { "areas.json": areas },
  );
}

function roundPosition(position) {
  return position.map(
    (value) => Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE,
  );
}

/** Returns the position of the seat, else of the largest locality, that lies in `geometry`. */
function findMainLocality(geometry, localities) {
  return localities
    .toSorted(compareLocalities)
    .map(({ position }) => roundPosition(position))
    .find((position) => booleanPointInPolygon(position, geometry));
}

function createEntry(topology, entry, localities) {
  const { type, id, arcs, properties } = entry;
  const { geometry } = decodeFeature(topology, entry);
  const ownLocalities = localities.filter(({ code }) => code === id);
  const center =
    findMainLocality(geometry, ownLocalities) ??
    roundPosition(properties.innerPoint);
  const bbox = roundBboxOutward(computeBbox(geometry), COORDINATE_SCALE);
  return { type, id, bbox, properties: { center }, arcs };
}

/**
 * Dissolves and simplifies `areas`, a FeatureCollection with `kommunkod` on each feature,
 * into the file that `createBoundaries` reads.
 */
export async function createBoundariesFile({
  boundarySource,
  areas,
  localities,
}) {
  validateAreas(areas);
  const topology = await createTopology(areas);
  const { municipalities } = topology.objects;
  municipalities.geometries = municipalities.geometries.map((entry) =>
    createEntry(topology, entry, localities),
  );
  return { boundarySource, topology };
}
