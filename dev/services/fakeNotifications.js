import { createEmitter } from "./createEmitter";

/** The phone's notifications. Every field can be changed, as the user would in the system settings. */
export function createFakeNotifications({ permissionState = "granted" } = {}) {
  const showEmitter = createEmitter();
  const tapEmitter = createEmitter();
  let initialTapData = null;

  const notifications = {
    permissionState,
    /** What the user answers if the permission is "undetermined". */
    promptAnswer: "granted",
    channels: [],
    blockedChannelIds: [],
    hasDndAccess: true,
    /** Every notification so far, and by id those that are still displayed. */
    history: [],
    displayed: new Map(),

    getPermissionState: async () => notifications.permissionState,
    async requestPermission() {
      if (notifications.permissionState === "undetermined") {
        notifications.permissionState = notifications.promptAnswer;
      }
    },
    async setChannels(channels) {
      notifications.channels = channels;
    },
    getChannels: async () =>
      notifications.channels.map(({ id, urgency }) => ({
        id,
        isBlocked: notifications.blockedChannelIds.includes(id),
        canBypassDnd: notifications.hasDndAccess && urgency === "urgent",
      })),
    async show(notification) {
      // Like a phone, this drops a notification that is not allowed and reports nothing.
      const isAllowed =
        notifications.permissionState === "granted" &&
        !notifications.blockedChannelIds.includes(notification.channel.id);
      if (!isAllowed) return;
      notifications.history.push(notification);
      notifications.displayed.set(notification.id, notification);
      showEmitter.emit(notification);
    },
    dismiss: async (id) => notifications.displayed.delete(id),
    onTap(handler) {
      if (initialTapData) handler(initialTapData);
      initialTapData = null;
      return tapEmitter.subscribe(handler);
    },

    onShow: showEmitter.subscribe,
    /** Taps the latest notification while the app runs. */
    tap: () => tapEmitter.emit(notifications.history.at(-1).data),
    /** Taps the latest notification so that the next start of the app receives it. */
    tapToLaunch() {
      initialTapData = notifications.history.at(-1).data;
    },
  };
  return notifications;
}
