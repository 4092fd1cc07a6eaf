import {
  cleanup,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import createApp from "~/app/createApp";
import { advanceTime, startRuntime } from "./startRuntime";

const TRANSITION_MS = 600;

/** As startRuntime, with the screens. A second call with the same `services` is a restart. */
export async function renderApp(services, settings) {
  cleanup();
  const runtime = await startRuntime(services, settings);
  const App = createApp(runtime);
  render(<App />);
  await advanceTime();
  await advanceTime(TRANSITION_MS);
  return runtime;
}

/** Presses the control with `role` and the accessible `name`, and lets the transition finish. */
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TRANSITION_MS);
}

export function getTab(name) {
  return within(screen.getByTestId("tab-bar")).getByRole(/^(tab|button)$/, {
    name,
  });
}

export async function openTab(name) {
  fireEvent.press(getTab(name));
  await advanceTime(TRANSITION_MS);
}
