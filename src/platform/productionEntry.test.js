// Runs index.js with the real adapters. Only the libraries' native sides are replaced.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { createFixtureRelay } from "../../dev/services/fixtureRelay";
import { createVma } from "../../dev/testing/fixtures";
import { advanceTime } from "../../dev/testing/startRuntime";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1.0.0",
    extra: { relayUrl: "https://relay.test", hasGoogleMapsKey: {} },
  },
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-maps", () =>
  require("../../dev/testing/mapsLibraryMock"),
);
jest.mock("react-native-notify-kit", () => ({
  displayNotification: jest.fn(),
  isBatteryOptimizationEnabled: async () => false,
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "sv" }],
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => null,
  addEventListener: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: "granted" }),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async () => ({ remove() {} }),
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 62.39, longitude: 17.31, accuracy: 20 },
    timestamp: Date.now(),
  }),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
  getNotificationChannelsAsync: async () => [],
  getPermissionsAsync: async () => ({ status: "granted" }),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test("the production entry shows and notifies a VMA for the phone's position", async () => {
  const relay = createFixtureRelay({ isOnline: true });
  relay.setItems("vma", [createVma()]);
  globalThis.fetch = relay.fetch;
  globalThis.WebSocket = class {};
  AppState.currentState = "active";
  await AsyncStorage.setItem(
    "settings",
    JSON.stringify({ version: 1, state: { onboarded: true } }),
  );

  require("../../index");
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await advanceTime(1000);

  expect(screen.getByTestId("home-vma-banner")).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: "VMA · Sundsvall" } }],
  ]);
});
