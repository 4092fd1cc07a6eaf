import { FIRE_RISK_INDEXES } from "@vardkase/domain/fireRisk.js";

/** SMHI's value for a modelled point without a forecast, as out of season. */
export const NO_FORECAST_VALUE = -1;

export function isFireRiskIndex(value) {
  return FIRE_RISK_INDEXES.includes(value);
}

/** Returns `value` if it is an index, and null for NO_FORECAST_VALUE or a fill value. */
export function parseFireRiskIndex(value) {
  return isFireRiskIndex(value) ? value : null;
}

/** Returns the `fwiindex` values of a row of SMHI's `timeSeries`, or throws if it has none. */
export function getIndexValues(row) {
  const parameters = Array.isArray(row?.parameters) ? row.parameters : [];
  const values = parameters.find(
    (parameter) => parameter?.name === "fwiindex",
  )?.values;
  if (!Array.isArray(values) || values.length === 0) {
    throw new Error("timeSeries row has no fwiindex values");
  }
  return values;
}
