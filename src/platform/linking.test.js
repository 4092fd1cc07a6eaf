import * as Linking from "expo-linking";
import { AppState } from "react-native";
import { linking } from "./linking";

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

test("the link of a new Android activity is delivered once when the app becomes active", () => {
  const handler = jest.fn();
  Linking.clearInitialURL.mockImplementation(() =>
    Linking.getLinkingURL.mockReturnValue(null),
  );
  linking.subscribe(handler);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  Linking.getLinkingURL.mockReturnValue("vardkase://item/1");
  onAppStateChange("active");
  onAppStateChange("background");

  expect(handler.mock.calls).toEqual([["vardkase://item/1"]]);
});
