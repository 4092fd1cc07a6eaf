import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout engine, so FlashList is told that it has room for its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// The stack navigator reads InteractionManager, whose deprecation notice would open each test file.
const warn = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith("InteractionManager")) warn(...values);
};

configure({ asyncUtilTimeout: 5000 });

// Every test runs on a fake clock, at 14:32 on a Wednesday in Stockholm.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-13T13:32:00Z") });
});
