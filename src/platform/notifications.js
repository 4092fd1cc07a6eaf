import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const { AndroidImportance, AndroidNotificationVisibility } = Notifications;

const IMPORTANCE_BY_URGENCY = {
  urgent: AndroidImportance.HIGH,
  high: AndroidImportance.HIGH,
  default: AndroidImportance.DEFAULT,
  silent: AndroidImportance.LOW,
};

const CONFIRM_INTERVAL_MS = 100;
const CONFIRM_ATTEMPT_COUNT = 40;

const isAndroid = () => Platform.OS === "android";

function setChannel({ id, name, urgency }) {
  return Notifications.setNotificationChannelAsync(id, {
    name,
    importance: IMPORTANCE_BY_URGENCY[urgency],
    bypassDnd: urgency === "urgent",
    enableVibrate: urgency !== "silent",
    showBadge: urgency !== "silent",
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
}

async function getChannels() {
  if (!isAndroid()) return [];
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.map(({ id, importance, bypassDnd }) => ({
    id,
    isBlocked: importance === AndroidImportance.NONE,
    canBypassDnd: bypassDnd,
  }));
}

// Android posts in a separate coroutine and reports no failure.
async function waitUntilPresented({ id, data }) {
  for (let attempt = 0; attempt < CONFIRM_ATTEMPT_COUNT; attempt += 1) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    const isPresented = presented.some(
      ({ request }) =>
        request.identifier === id &&
        request.content.data?.itemId === data.itemId,
    );
    if (isPresented) return;
    await new Promise((resolve) => setTimeout(resolve, CONFIRM_INTERVAL_MS));
  }
  throw new Error(`Android did not present notification "${id}"`);
}

async function show(notification) {
  const { id, channel, title, subtitle, body, data } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      subtitle,
      body,
      data,
      sound: channel.urgency !== "silent",
      interruptionLevel:
        channel.urgency === "urgent" ? "timeSensitive" : "active",
    },
    trigger: { channelId: channel.id },
  });
  // iOS rejects on failure, and lists nothing if the user keeps the app out of Notification Centre.
  if (isAndroid()) await waitUntilPresented(notification);
}

/** Calls `handler(data)` for the tap that started the app and for each later one. */
function onTap(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const initialResponse = Notifications.getLastNotificationResponse();
  if (initialResponse) handleResponse(initialResponse);
  return () => subscription.remove();
}

/** Local notifications. No push token is requested, so the library contacts no server. */
export function createNotificationService() {
  // Without a handler the open app shows nothing, and without shouldPlaySound Android is silent.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermissionState() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports "denied" before it has ever asked.
      return status === "denied" && canAskAgain ? "undetermined" : status;
    },
    requestPermission: () =>
      Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      }),
    /** Creates or renames Android's channels. */
    async setChannels(channels) {
      if (isAndroid()) await Promise.all(channels.map(setChannel));
    },
    getChannels,
    show,
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    onTap,
  };
}
