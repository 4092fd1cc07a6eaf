/** Android's background work, or that of iOS once `hasService` is set to false. */
export function createFakeBackground() {
  const background = {
    hasService: true,
    isServiceRefused: false,
    hasBatteryOptimization: false,
    isTaskRegistered: false,
    /** The notification of the running service, or null. */
    serviceNotification: null,
    /** "battery" or a channel id for each system settings page opened. */
    openedSettings: [],
    /** Runs the periodic task, as the operating system would. */
    runTask: null,

    defineTask: (runTask) => (background.runTask = runTask),
    registerTask: async () => (background.isTaskRegistered = true),
    unregisterTask: async () => (background.isTaskRegistered = false),
    async startService(notification) {
      if (background.isServiceRefused) {
        throw new Error("ForegroundServiceStartNotAllowedException");
      }
      background.serviceNotification = notification;
    },
    stopService: async () => (background.serviceNotification = null),
    isServiceRunning: () => background.serviceNotification !== null,
    isBatteryOptimized: async () => background.hasBatteryOptimization,
    openBatterySettings: async () => background.openedSettings.push("battery"),
    openChannelSettings: async (id) => background.openedSettings.push(id),
  };
  return background;
}
