import { getSubscribedTopics } from "@vardkase/domain/notifications/rules.js";
import pLimit from "p-limit";
import { createServiceNotification, createServiceReminder } from "./content";
import { watchStores } from "./watchStores";

/** Runs the periodic task and the Android service while something is subscribed and permitted. */
export function createBackgroundDelivery({ services, stores, i18n }) {
  const { background, notifications } = services;
  const enqueue = pLimit(1);

  /** Returns null while the settings or the permission are unknown, which must not end delivery. */
  function getIsEnabled() {
    const settings = stores.settings.getState();
    const { permissionState } = stores.delivery.getState();
    if (!settings.onboarded || permissionState === null) return null;
    return (
      permissionState === "granted" && getSubscribedTopics(settings).length > 0
    );
  }

  async function clearReminder() {
    if (!stores.notifiedLog.getState().isServiceReminderSent) return;
    await notifications.dismiss(createServiceReminder(i18n.t).id);
    await stores.notifiedLog.setState({ isServiceReminderSent: false });
  }

  async function startService() {
    try {
      await background.startService(createServiceNotification(i18n.t));
      stores.delivery.setState({ serviceState: "running" });
    } catch {
      stores.delivery.setState({ serviceState: "failed" });
    }
  }

  async function updateService(isEnabled) {
    if (!isEnabled) {
      await background.stopService();
      stores.delivery.setState({ serviceState: "stopped" });
      await clearReminder();
    } else if (stores.device.getState().isForeground) {
      // Android refuses a start from the background.
      await startService();
      await clearReminder();
    }
  }

  // Each of the two is the other's fallback. One that fails is tried again at the next change.
  async function updateDelivery() {
    const isEnabled = getIsEnabled();
    if (isEnabled === null) return;
    await Promise.allSettled([
      background.hasService && updateService(isEnabled),
      isEnabled ? background.registerTask() : background.unregisterTask(),
    ]);
  }

  /** Asks the user, once, to open the app if the service should be running and is not. */
  async function remindIfServiceStopped() {
    const isReminderDue =
      background.hasService &&
      getIsEnabled() &&
      !background.isServiceRunning() &&
      !stores.device.getState().isForeground &&
      !stores.notifiedLog.getState().isServiceReminderSent;
    if (!isReminderDue) return;
    await stores.notifiedLog.setState({ isServiceReminderSent: true });
    await notifications.show(createServiceReminder(i18n.t));
  }

  return {
    remindIfServiceStopped: () => enqueue(remindIfServiceStopped),
    start: () =>
      watchStores(
        [stores.settings, stores.delivery, stores.device],
        () => [
          getIsEnabled(),
          stores.device.getState().isForeground,
          i18n.language,
        ],
        () => enqueue(updateDelivery),
      ),
  };
}
