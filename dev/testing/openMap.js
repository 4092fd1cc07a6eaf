import { openTab, pressControl, renderApp } from "./renderApp";

/** Starts the app with `services` and opens the Map tab. */
export async function openMap(services) {
  await renderApp(services);
  await openTab("Karta");
}

export function openViewList() {
  return pressControl("Visa kartbilden som lista");
}
