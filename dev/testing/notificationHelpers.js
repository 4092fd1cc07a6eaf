import { endVmaItem } from "@vardkase/domain/vma.js";
import { createVma, getIsoTime } from "./fixtures";
import { advanceTime, runAction } from "./startRuntime";

export const NACKA = "0182";

export function createVmaCancel(vma = createVma()) {
  return endVmaItem(vma, {
    id: `${vma.incidentId}:cancel`,
    sentAt: getIsoTime(),
  });
}

/** Makes `items` the relay's current ones on `topic` ("vma" or "weather") and pushes them. */
export async function pushItems(services, topic, items) {
  services.relay.setItems(topic, items);
  services.push.publish(topic);
  await advanceTime();
}

/** Returns the title of every notification so far. */
export function getNotifiedTitles(services) {
  return services.notifications.history.map(({ title }) => title);
}

export function getDisplayedTitles(services) {
  return [...services.notifications.displayed.values()].map(
    ({ title }) => title,
  );
}

export async function setForeground(services, isForeground) {
  await runAction(() => services.appState.setForeground(isForeground));
}

/** Leaves the app, sets `fields` on the fake `service`, as in the system settings, and returns. */
export async function changeInSystemSettings(services, service, fields) {
  await setForeground(services, false);
  Object.assign(service, fields);
  await setForeground(services, true);
}
