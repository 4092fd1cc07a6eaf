import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { CHANNELS, getNamedChannels } from "../notifications/channels";
import { createNotificationService } from "./notifications";

// The library cannot load without its native modules. Its enums are not Android's own values.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: "smhi:1:1",
  channel: CHANNELS.red,
  title: "Röd varning · Sundsvall",
  body: "Snöfall",
  data: { itemId: "smhi:1:1:red", incidentId: "smhi:1:1" },
};

const toNative = ({ id, data }) => ({
  request: { identifier: id, content: { data } },
});

function createService(os) {
  jest.replaceProperty(Platform, "OS", os);
  return createNotificationService();
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test.each([
  [true, "undetermined"],
  [false, "denied"],
])(
  "a denied permission with canAskAgain %s is %s",
  async (canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain,
    });

    expect(await createService("android").getPermissionState()).toBe(expected);
  },
);

test("the open app shows a notification with sound", async () => {
  createService("android");

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("a notification is posted at once on its channel, under its own id", async () => {
  await createService("ios").show(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "smhi:1:1",
    content: expect.objectContaining({ sound: true, data: NOTIFICATION.data }),
    trigger: { channelId: "red" },
  });
});

test("only VMA and red are time-sensitive on iOS", async () => {
  const service = createService("ios");

  for (const channel of Object.values(CHANNELS)) {
    await service.show({ ...NOTIFICATION, channel });
  }

  const channelIds = Notifications.scheduleNotificationAsync.mock.calls
    .filter(([{ content }]) => content.interruptionLevel === "timeSensitive")
    .map(([{ trigger }]) => trigger.channelId);
  expect(channelIds).toEqual(["vma", "red"]);
});

test("only VMA and red pass Do Not Disturb, and the service's channel is silent", async () => {
  const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;

  await createService("android").setChannels(getNamedChannels((key) => key));

  expect(
    Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { bypassDnd, importance }]) => [id, bypassDnd, importance],
    ),
  ).toEqual([
    ["vma", true, HIGH],
    ["red", true, HIGH],
    ["weather", false, HIGH],
    ["burnBan", false, DEFAULT],
    ["service", false, LOW],
  ]);
});

test("a channel with importance 2 is blocked", async () => {
  Notifications.getNotificationChannelsAsync.mockResolvedValue([
    { id: "vma", importance: 2, bypassDnd: false },
    { id: "red", importance: 6, bypassDnd: true },
  ]);

  expect(await createService("android").getChannels()).toEqual([
    { id: "vma", isBlocked: true, canBypassDnd: false },
    { id: "red", isBlocked: false, canBypassDnd: true },
  ]);
});

describe("on Android, show", () => {
  async function getOutcome() {
    const outcomes = Promise.allSettled([
      createService("android").show(NOTIFICATION),
    ]);
    await jest.runAllTimersAsync();
    return (await outcomes)[0].status;
  }

  test("resolves once the notification is presented", async () => {
    Notifications.getPresentedNotificationsAsync
      .mockResolvedValueOnce([])
      .mockResolvedValue([toNative(NOTIFICATION)]);

    expect(await getOutcome()).toBe("fulfilled");
  });

  test("rejects if only the previous revision is presented", async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      toNative({ id: "smhi:1:1", data: { itemId: "smhi:1:1:orange" } }),
    ]);

    expect(await getOutcome()).toBe("rejected");
  });
});

test("the tap that started the app is reported and cleared", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: toNative(NOTIFICATION),
  });

  createService("ios").onTap(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tap on the running app is reported", () => {
  const handler = jest.fn();
  createService("ios").onTap(handler);
  const [listener] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: toNative(NOTIFICATION) });

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});
