import { SECOND_MS } from "@vardkase/domain/time.js";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import notifee from "react-native-notify-kit";
import { runWithTimeout } from "~/lib/runWithTimeout";

const TASK_NAME = "fetch-topics";
// The shortest that the platforms allow. The default is 12 or 24 hours.
const TASK_INTERVAL_MINUTES = 15;
const SERVICE_START_TIMEOUT_MS = 10 * SECOND_MS;

function defineTask(runTask) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () =>
    (await runTask()) ? Success : Failed,
  );
}

/** The Android foreground service. It does no work itself: it keeps JavaScript, and so the socket, alive. */
function createAndroidService() {
  let resolveRunner = null;
  let resolveStart = null;

  // The service lasts while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        resolveRunner = resolve;
        resolveStart?.();
      }),
  );
  // A tap on the service's notification only opens the app, but the library requires a handler.
  notifee.onBackgroundEvent(async () => {});

  const isServiceRunning = () => resolveRunner !== null;

  /** Starts the service, or updates its text. Rejects if Android refuses. */
  async function startService({ id, channel, title, body }) {
    const started = new Promise((resolve) => (resolveStart = resolve));
    await notifee.displayNotification({
      id,
      title,
      body,
      android: {
        channelId: channel.id,
        smallIcon: "notification_icon",
        asForegroundService: true,
        ongoing: true,
        onlyAlertOnce: true,
      },
    });
    // displayNotification resolves before the service starts, and also if it never does.
    if (!isServiceRunning()) {
      await runWithTimeout(() => started, SERVICE_START_TIMEOUT_MS);
    }
  }

  async function stopService() {
    // Stopping a service that is not running makes the library start it, which can crash the app.
    if (!isServiceRunning()) return;
    await notifee.stopForegroundService();
    resolveRunner();
    resolveRunner = null;
  }

  return {
    hasService: true,
    startService,
    stopService,
    isServiceRunning,
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    openChannelSettings: (id) => notifee.openNotificationSettings(id),
  };
}

// react-native-notify-kit is not linked on iOS, which has no such service.
const WITHOUT_SERVICE = {
  hasService: false,
  isBatteryOptimized: async () => false,
};

/** Must be called, with `defineTask`, while the bundle loads: a background launch has no screen. */
export function createBackgroundService() {
  return {
    defineTask,
    registerTask: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: TASK_INTERVAL_MINUTES,
      }),
    unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
    ...(Platform.OS === "android" ? createAndroidService() : WITHOUT_SERVICE),
  };
}
