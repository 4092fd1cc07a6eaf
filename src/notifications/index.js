import { getSubscribedTopics } from "@vardkase/domain/notifications/rules.js";
import { fetchJson } from "~/network/fetchJson";
import { hydrateStores } from "~/stores";
import { createBackgroundDelivery } from "./backgroundDelivery";
import { canShowOnChannel } from "./channels";
import { createTestNotification } from "./content";
import { createNotifier } from "./notifier";
import { createPermissions } from "./permissions";
import { followPushTopics } from "./pushSubscription";
import { watchStores } from "./watchStores";

/** Everything between the relay's topics and the phone's notifications; see docs/notifications.md. */
export function createNotificationRuntime(dependencies) {
  const { services, stores, i18n, datasets, ready } = dependencies;
  const permissions = createPermissions(dependencies);
  const notifier = createNotifier({
    ...dependencies,
    permissions,
    fetchTopics,
  });
  const backgroundDelivery = createBackgroundDelivery(dependencies);

  async function refreshBatteryState() {
    const isBatteryOptimized = await services.background.isBatteryOptimized();
    stores.delivery.setState({ isBatteryOptimized });
  }

  /** Reads what can change outside the app. A read that fails leaves the last known state. */
  async function refreshSystemState() {
    // A launch on a locked iPhone may have been unable to read the stored state.
    await hydrateStores(stores);
    await Promise.allSettled([permissions.refresh(), refreshBatteryState()]);
  }

  async function fetchTopic(topic) {
    const url = `${services.config.relayUrl}/v1/topics/${topic}`;
    await datasets.applySnapshot(await fetchJson(services.fetch, url));
  }

  /** Resolves to whether every subscribed topic was read. */
  async function fetchTopics() {
    const topics = getSubscribedTopics(stores.settings.getState());
    const results = await Promise.allSettled(topics.map(fetchTopic));
    return results.every(({ status }) => status === "fulfilled");
  }

  /** Resolves to whether every subscribed topic was read, once its notifications are logged. */
  async function runBackgroundTask() {
    await ready;
    await refreshSystemState();
    if (!stores.settings.getState().onboarded) return false;
    const isComplete = await fetchTopics();
    await notifier.reconcile();
    await backgroundDelivery.remindIfServiceStopped();
    return isComplete;
  }

  /** Shows the system's prompt. If that fails the permission is still missing, which Home says. */
  async function requestPermission() {
    await services.notifications.requestPermission().catch(() => {});
    await refreshSystemState();
  }

  /** Rejects if the notification was not shown. */
  async function sendTest() {
    await permissions.refresh();
    const notification = createTestNotification(i18n.t);
    if (!canShowOnChannel(stores.delivery.getState(), notification.channel)) {
      throw new Error(`Channel "${notification.channel.id}" is blocked`);
    }
    await services.notifications.show(notification);
  }

  function start() {
    const stopFunctions = [
      watchStores(
        [stores.device, stores.settings],
        () => [stores.device.getState().isForeground, i18n.language],
        refreshSystemState,
      ),
      services.notifications.onTap(({ incidentId }) => {
        if (incidentId) stores.navigation.getState().requestItem(incidentId);
      }),
      notifier.start(),
      backgroundDelivery.start(),
      followPushTopics(dependencies),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  // Not in start(): the system unregisters a task that is undefined when the bundle has loaded.
  services.background.defineTask(runBackgroundTask);

  return { start, sendTest, requestPermission };
}
