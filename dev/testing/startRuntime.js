import { act } from "@testing-library/react-native";
import { createRuntime } from "~/app/createRuntime";

let currentRuntime = null;

/** Advances the fake clock by `durationMs` and lets promises and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as an event of a fake service, and lets its effects finish. */
export async function runAction(action) {
  await act(async () => action());
  await advanceTime();
}

export function stopRuntime() {
  currentRuntime?.stop();
  currentRuntime = null;
}

afterEach(stopRuntime);

/**
 * Starts the app without screens, past Onboarding unless `settings` says otherwise.
 * A second call with the same `services` is a restart.
 */
export async function startRuntime(services, settings = {}) {
  stopRuntime();
  const runtime = createRuntime(services);
  currentRuntime = runtime;
  await runtime.ready;
  runtime.stores.settings.getState().update({ onboarded: true, ...settings });
  await runtime.start();
  await advanceTime();
  return runtime;
}
