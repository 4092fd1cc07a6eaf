import { Dimensions, StyleSheet, Text, View } from "react-native";

const PHONE_WIDTH = 430;

// The app's maxFontSizeMultiplier values, which react-native-web ignores. A later rule wins.
const MAX_SCALE_BY_SELECTOR = {
  '[style*="font-size: 32px"]': 1.3,
  '[style*="font-size: 25px"]': 1.4,
  '[style*="font-size: 20px"]': 1.6,
  '[data-testid="screen-header"]': 1.4,
  '[data-testid="dropdown-label"]': 1.4,
  '[data-testid="map-pill"], [data-testid="map-fire-scale"]': 1.3,
  '[role="tab"]': 1.1,
  '[data-testid="map-pin"], [data-testid="map-credit"], [data-testid="map-scale"]': 1,
  '[style*="MaterialDesignIcons"], [data-testid="dev-marker"]': 1,
};

/** Emulates the phone's text size setting, which a browser lacks. Needs Chromium's mobile mode. */
function TextScale({ fontScale }) {
  Dimensions.get("window").fontScale = fontScale;
  const rules = Object.entries({
    body: fontScale,
    ...MAX_SCALE_BY_SELECTOR,
  }).map(
    ([selector, maxScale]) =>
      `:is(${selector}), :is(${selector}) * { text-size-adjust: ${Math.min(fontScale, maxScale) * 100}% }`,
  );
  return <style>{rules.join("\n")}</style>;
}

/** Limits the app to a phone's width and marks data that does not come from the authorities. */
export default function DevFrame({ options, children }) {
  const isTestData =
    Boolean(options.stub || options.push) && options.marker !== "hidden";
  return (
    <View style={styles.page}>
      {options.fontScale && <TextScale fontScale={Number(options.fontScale)} />}
      <View style={styles.phone}>
        {isTestData && (
          <Text style={styles.marker} testID="dev-marker">
            TESTDATA – inga riktiga varningar
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", backgroundColor: "#343a40" },
  phone: { flex: 1, width: "100%", maxWidth: PHONE_WIDTH, overflow: "hidden" },
  marker: {
    padding: 3,
    textAlign: "center",
    fontSize: 11,
    fontWeight: "bold",
    color: "#ffffff",
    backgroundColor: "#212529",
  },
});
