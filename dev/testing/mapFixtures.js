import { SUNDSVALL_POSITION } from "../services/fakeLocation";
import { createWeatherWarning } from "./fixtures";
import { createPoliceItem } from "./trafficFixtures";

export const MAP_SIZE = { width: 390, height: 720 };
export const INLAND_POINT = { lat: 62.45, lon: 16.9 };
export const SEA_POINT = { lat: 62.2, lon: 18.2 };

/** Returns a phone-sized viewport on central Sundsvall. */
export function createViewport(fields) {
  return { ...SUNDSVALL_POSITION, zoom: 9, ...MAP_SIZE, ...fields };
}

/** Returns a closed rectangular ring that reaches `radius` degrees of latitude from its centre. */
export function createRing({ lat, lon }, radius) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) => [lon + 2 * x * radius, lat + y * radius]);
}

/** Returns a weather warning whose polygon surrounds INLAND_POINT. */
export function createAreaWarning(fields) {
  const coordinates = [createRing(INLAND_POINT, 0.08)];
  return createWeatherWarning({
    geometry: { type: "Polygon", coordinates },
    ...fields,
  });
}

export function createPolicePin({ lat, lon }, fields) {
  const geometry = { type: "Point", coordinates: [lon, lat] };
  return createPoliceItem({ geometry, ...fields });
}
