import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { addDays, getStockholmDate } from "@vardkase/domain/time.js";
import { bundledBoundaries } from "./bundledBoundaries.js";

const NO_FORECAST_VALUE = -1;
const FILL_VALUE = 15;

// A dry spell around Uppsala that peaks tomorrow, from yesterday to five days ahead.
const DRY_CENTER = { lat: 59.9, lon: 17.3 };
const PEAK_BY_ROW = [5.2, 5.9, 6.6, 5.9, 4.9, 3.9, 3.1];

const CENTERS = MUNICIPALITIES.map(({ code }) => ({
  code,
  ...bundledBoundaries.getCenter(code),
}));

function getDistanceDegrees(first, second) {
  return Math.hypot(first.lat - second.lat, (first.lon - second.lon) / 2);
}

/** Returns `{ code, lat, lon }` of the municipality centre that is nearest to `position`. */
export function findNearestCenter(position) {
  return CENTERS.reduce((nearest, center) =>
    getDistanceDegrees(center, position) < getDistanceDegrees(nearest, position)
      ? center
      : nearest,
  );
}

/** Returns a run's seven valid times. As at SMHI, the first is yesterday's. */
export function getValidTimes(approvedAt) {
  const today = getStockholmDate(approvedAt);
  return PEAK_BY_ROW.map(
    (_, rowIndex) => `${addDays(today, rowIndex - 1)}T12:00:00Z`,
  );
}

function getValue({ isInSeason, valuesByCode }, center, rowIndex) {
  if (valuesByCode[center.code]) return valuesByCode[center.code][rowIndex];
  if (!isInSeason) return NO_FORECAST_VALUE;
  const decline = 1.5 * getDistanceDegrees(center, DRY_CENTER) ** 0.65;
  const variation = 0.45 * Math.sin(center.lat * 3.1 + center.lon * 2.3);
  const value = Math.round(PEAK_BY_ROW[rowIndex] - decline + variation);
  return Math.min(Math.max(value, 1), 6);
}

function createParameter(name, values) {
  return { name, levelType: "hl", level: 0, unit: "Numeric", values };
}

function createResponse(approvedAt, geometry, timeSeries) {
  const validTimes = getValidTimes(approvedAt);
  return {
    approvedTime: new Date(approvedAt).toISOString(),
    referenceTime: validTimes[0],
    geometry,
    timeSeries,
  };
}

/** Returns the daily forecast at `position`. Raw `fwi` has values out of season too. */
export function createPointForecast(state, { approvedAt, position }) {
  const center = findNearestCenter(position);
  return createResponse(
    approvedAt,
    { type: "Point", coordinates: [[center.lon, center.lat]] },
    getValidTimes(approvedAt).map((validTime, rowIndex) => ({
      validTime,
      parameters: [
        createParameter("fwi", [12.5]),
        createParameter("fwiindex", [getValue(state, center, rowIndex)]),
        createParameter("grassfire", [2]),
      ],
    })),
  );
}

/** Points south of Sweden, with as many digits as SMHI's. They give the grid its size. */
function createFillPositions(count) {
  return Array.from({ length: count }, (_, index) => [
    Number((2 + (index % 1000) * 0.028571).toFixed(6)),
    Number((50 + Math.floor(index / 1000) * 0.003331).toFixed(6)),
  ]);
}

/** Returns the grid of one row: `state.fillPointCount` fill points, then a point near each centre. */
export function createGrid(state, { approvedAt, rowIndex, hasGeometry }) {
  const geometry = hasGeometry
    ? {
        type: "MultiPoint",
        coordinates: createFillPositions(state.fillPointCount).concat(
          CENTERS.map(({ lat, lon }) => [lon + 0.005, lat + 0.005]),
        ),
      }
    : undefined;
  const values = Array(state.fillPointCount)
    .fill(FILL_VALUE)
    .concat(CENTERS.map((center) => getValue(state, center, rowIndex)));
  return createResponse(approvedAt, geometry, [
    {
      validTime: getValidTimes(approvedAt)[rowIndex],
      parameters: [createParameter("fwiindex", values)],
    },
  ]);
}
