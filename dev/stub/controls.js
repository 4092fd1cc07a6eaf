import { FAULTS } from "./faults.js";
import { loadRecording } from "./recordings.js";

export const SCENARIOS = ["default", "no-warnings", "vma", "outage"];

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new Error(
      `${name} must be one of ${allowedValues.join(", ")}, but is "${value}"`,
    );
  }
}

/**
 * Returns the functions that control the stub, in process and over HTTP: the common ones and each
 * authority's `actions`. `runtimes` maps a name to `{ authority, state, fault, requestCounts }`.
 */
export function createControls(runtimes, getNow) {
  function getRuntime(name) {
    assertOneOf("authority", name, [...runtimes.keys()]);
    return runtimes.get(name);
  }

  /** Replaces every authority's data and clears its fault. An outage keeps the data. */
  function setScenario(scenario) {
    assertOneOf("scenario", scenario, SCENARIOS);
    const isOutage = scenario === "outage";
    for (const runtime of runtimes.values()) {
      runtime.fault = isOutage ? { name: "server-error" } : null;
      if (isOutage && runtime.state) continue;
      runtime.state = runtime.authority.createState({
        scenario: isOutage ? "default" : scenario,
        now: getNow(),
        previousState: runtime.state,
      });
    }
  }

  /** `options.path` limits the fault to one route; `options.retryAfterSeconds` is for rate-limit. */
  function setFault(authorityName, faultName, options = {}) {
    assertOneOf("fault", faultName, Object.keys(FAULTS));
    getRuntime(authorityName).fault = { ...options, name: faultName };
  }

  function clearFault(authorityName) {
    getRuntime(authorityName).fault = null;
  }

  /** Counts the requests to all of the authority's routes, or to the one declared with `path`. */
  function getRequestCount(authorityName, path) {
    return Object.entries(getRuntime(authorityName).requestCounts)
      .filter(([routePath]) => path === undefined || routePath === path)
      .reduce((sum, [, count]) => sum + count, 0);
  }

  function getState(authorityName) {
    return getRuntime(authorityName).state;
  }

  function updateState(authorityName, fields) {
    Object.assign(getState(authorityName), fields);
  }

  /** Serves the recording in `samplesDirectory` whose file name contains `namePart`. */
  function replay(samplesDirectory, authorityName, namePart) {
    const { recordings } = getRuntime(authorityName).authority;
    if (!recordings) throw new Error(`${authorityName} has no recordings`);
    updateState(
      authorityName,
      loadRecording(recordings, { samplesDirectory, namePart, now: getNow() }),
    );
  }

  const actions = [...runtimes.values()].flatMap((runtime) =>
    Object.entries(runtime.authority.actions ?? {}).map(([name, action]) => [
      name,
      (...parameters) =>
        action({ state: runtime.state, now: getNow() }, ...parameters),
    ]),
  );

  return {
    setScenario,
    setFault,
    clearFault,
    getRequestCount,
    getState,
    updateState,
    replay,
    ...Object.fromEntries(actions),
  };
}
