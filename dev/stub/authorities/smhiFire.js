import { HOUR_MS } from "@vardkase/domain/time.js";
import {
  createGrid,
  createPointForecast,
  getValidTimes,
} from "../data/fireRiskForecast.js";

const BASE_PATH = "/daily";
const RUN_INTERVAL_MS = 6 * HOUR_MS;

export const FIRE_RISK_PATHS = {
  approvedTime: `${BASE_PATH}/approvedtime.json`,
  validTimes: `${BASE_PATH}/geotype/multipoint/validtime.json`,
  grid: `${BASE_PATH}/geotype/multipoint/validtime/:time/parameter/fwiindex/leveltype/hl/level/0/data.json`,
  point: `${BASE_PATH}/geotype/point/lon/:lon/lat/:lat/data.json`,
};

/** A run is approved every six hours, and whenever the data is changed. */
function getApprovedAt(state, now) {
  return Math.max(state.changedAt, now - (now % RUN_INTERVAL_MS));
}

function getNextRunTime(state, now) {
  return Math.max(now, (state?.changedAt ?? 0) + 1);
}

function serveGrid({ state, request, reply, now }) {
  const approvedAt = getApprovedAt(state, now);
  const rowIndex = getValidTimes(approvedAt).findIndex(
    (time) => time.replace(/[-:]/g, "") === request.params.time,
  );
  if (rowIndex === -1) {
    reply.code(404);
    return { message: "Unknown validtime" };
  }
  const hasGeometry = request.query["with-geo"] !== "false";
  return createGrid(state, { approvedAt, rowIndex, hasGeometry });
}

function servePoint({ state, request: { params }, now }) {
  return (
    state.recordedPointForecast ??
    createPointForecast(state, {
      approvedAt: getApprovedAt(state, now),
      position: { lat: Number(params.lat), lon: Number(params.lon) },
    })
  );
}

/** Approves a new run. `valuesByCode` gives a municipality seven values of its own, from yesterday on. */
function setFireRisk(
  { state, now },
  { isInSeason = true, valuesByCode = {} } = {},
) {
  const changedAt = getNextRunTime(state, now);
  Object.assign(state, { isInSeason, valuesByCode, changedAt });
}

/** SMHI's daily fire risk forecast. No real grid has been recorded: its layout follows a published client. */
export const authority = {
  name: "smhi-fire",
  urlVariables: { SMHI_FIRE_RISK_URL: BASE_PATH },
  createState: ({ scenario, now, previousState }) => ({
    isInSeason: scenario !== "no-warnings",
    valuesByCode: {},
    fillPointCount: 100,
    recordedPointForecast: null,
    changedAt: getNextRunTime(previousState, now),
  }),
  routes: {
    [`GET ${FIRE_RISK_PATHS.approvedTime}`]: ({ state, now }) => ({
      approvedTime: new Date(getApprovedAt(state, now)).toISOString(),
    }),
    [`GET ${FIRE_RISK_PATHS.validTimes}`]: ({ state, now }) => ({
      validTime: getValidTimes(getApprovedAt(state, now)),
    }),
    [`GET ${FIRE_RISK_PATHS.grid}`]: serveGrid,
    [`GET ${FIRE_RISK_PATHS.point}`]: servePoint,
  },
  actions: { setFireRisk },
};
