import { createSmhiWarning } from "../data/smhiWarning.js";
import { DEFAULT_WARNINGS } from "../data/weatherScenario.js";
import { findLatestTimestamp } from "../timestamps.js";

const WARNINGS_PATH = "/ibww/api/version/1/warning.json";

function createWarnings(optionsList, now) {
  return optionsList.map((options, index) =>
    createSmhiWarning({ id: index + 1, ...options, now }),
  );
}

/** Replaces all warnings. Each element of `optionsList` holds options of createSmhiWarning. */
function setWeatherWarnings({ state, now }, optionsList) {
  state.warnings = createWarnings(optionsList, now);
}

/** SMHI's weather warnings. */
export const authority = {
  name: "smhi",
  urlVariables: { SMHI_WARNINGS_URL: WARNINGS_PATH },
  createState: ({ scenario, now }) => ({
    warnings:
      scenario === "no-warnings" ? [] : createWarnings(DEFAULT_WARNINGS, now),
  }),
  routes: { [`GET ${WARNINGS_PATH}`]: ({ state }) => state.warnings },
  actions: { setWeatherWarnings },
  recordings: {
    directory: "weather",
    getCaptureTime: (warnings) =>
      findLatestTimestamp(
        warnings
          .flatMap((warning) => warning.warningAreas)
          .map((area) => area.published),
      ),
    createState: (warnings) => ({ warnings }),
  },
};
