import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import notifee from "react-native-notify-kit";
import { createServiceNotification } from "../notifications/content";
import { createBackgroundService } from "./background";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: jest.requireActual("expo-background-task")
    .BackgroundTaskResult,
  registerTaskAsync: jest.fn(),
}));
jest.mock("react-native-notify-kit", () => ({
  displayNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));

const NOTIFICATION = createServiceNotification((key) => key);

function createService(os) {
  jest.replaceProperty(Platform, "OS", os);
  return createBackgroundService();
}

/** Starts the service as Android does: the runner is called after displayNotification has resolved. */
async function startService(background) {
  const starting = background.startService(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(500);
  const [runner] = notifee.registerForegroundService.mock.lastCall;
  const onRunnerEnd = jest.fn();
  runner().then(onRunnerEnd);
  await starting;
  return onRunnerEnd;
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test("the defined task is registered with an interval of 15 minutes", async () => {
  const background = createService("ios");

  background.defineTask(async () => true);
  await background.registerTask();

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  });
});

test.each([
  [true, "Success"],
  [false, "Failed"],
])("a task that resolves to %s reports %s", async (isSuccessful, result) => {
  createService("ios").defineTask(async () => isSuccessful);

  const [, executor] = TaskManager.defineTask.mock.lastCall;

  expect(await executor()).toBe(BackgroundTask.BackgroundTaskResult[result]);
});

test("iOS never calls the library that it does not link", async () => {
  const background = createService("ios");

  expect(background.hasService).toBe(false);
  expect(await background.isBatteryOptimized()).toBe(false);
  expect(notifee.registerForegroundService).not.toHaveBeenCalled();
});

test("the service starts on the silent channel and its runner stays pending", async () => {
  const background = createService("android");

  const onRunnerEnd = await startService(background);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: "service",
    asForegroundService: true,
  });
  expect(background.isServiceRunning()).toBe(true);
  expect(onRunnerEnd).not.toHaveBeenCalled();
});

test("a second start only updates the notification", async () => {
  const background = createService("android");
  await startService(background);

  await background.startService(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
});

test("a start rejects if the runner is never called", async () => {
  const outcomes = Promise.allSettled([
    createService("android").startService(NOTIFICATION),
  ]);

  await jest.runAllTimersAsync();

  expect((await outcomes)[0].status).toBe("rejected");
});

test("a stop ends both the runner and the native service", async () => {
  const background = createService("android");
  const onRunnerEnd = await startService(background);

  await background.stopService();

  expect(onRunnerEnd).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(background.isServiceRunning()).toBe(false);
});

test("a service that is not running is not stopped", async () => {
  await createService("android").stopService();

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});
