import { MD3LightTheme } from "react-native-paper";
import { hex as getContrastRatio } from "wcag-contrast";
import { DARK_COLORS, LEVEL_STYLES, LIGHT_COLORS } from "./colors";

const TEXT_PAIRS = [
  ...[
    "onSurface",
    "onSurfaceVariant",
    "primary",
    "success",
    "caution",
    "error",
  ].flatMap((text) =>
    ["background", "surface", "primaryContainer"].map((fill) => [text, fill]),
  ),
  ["onHeader", "header"],
  ["onHeaderVariant", "header"],
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["error", "errorContainer"],
  ["success", "successContainer"],
  ["onOffline", "offline"],
  ["onNeutral", "neutral"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (name, colors) => {
  test.each(TEXT_PAIRS)(
    "%s on %s has a contrast of at least 4.5",
    (text, fill) => {
      expect(
        getContrastRatio(colors[text], colors[fill]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["background", "surface"])(
    "a control's outline on %s has a contrast of at least 3",
    (fill) => {
      expect(
        getContrastRatio(colors.outline, colors[fill]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test("defines every colour that Paper uses", () => {
    expect(Object.keys(colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });
});

test.each(Object.entries(LEVEL_STYLES))(
  "the %s level has a contrast of at least 4.5",
  (level, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
