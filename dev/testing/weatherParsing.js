// Shared by the tests of the weather parser. The bundled boundaries stand in for official ones.
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { parseWarnings } from "../../relay/sources/weather/parseWarnings.js";
import { createSmhiWarning } from "../stub/data/smhiWarning.js";

const NOW = Date.parse("2027-02-01T12:00:00Z");
const officialBoundaries = createBoundaries({
  ...boundariesFile,
  boundarySource: "official",
});

export function createSquare(lon, lat, size = 0.01) {
  const offsets = [
    [0, 0],
    [size, 0],
    [size, size],
    [0, size],
    [0, 0],
  ];
  const ring = offsets.map(([x, y]) => [lon + x, lat + y]);
  return { type: "Polygon", coordinates: [ring] };
}

export function createCollection(...geometries) {
  const features = geometries.map((geometry) => ({
    type: "Feature",
    geometry,
  }));
  return { type: "FeatureCollection", features };
}

export const SUNDSVALL_SQUARE = createSquare(17.2, 62.36);
export const SOLLEFTEA_LINE = {
  type: "LineString",
  coordinates: [
    [17.25, 63.16],
    [17.27, 63.17],
  ],
};

export function createWarning(options) {
  return createSmhiWarning({ now: NOW, ...options });
}

export function parseWeatherJson(json, boundaries = officialBoundaries) {
  return parseWarnings(json, { boundaries, logger: { warn() {} } });
}

export function parseWeatherItem(options) {
  return parseWeatherJson([createWarning(options)]).items[0];
}
