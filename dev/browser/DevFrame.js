import { Dimensions, StyleSheet, Text, View } from "react-native";

const PHONE_WIDTH = 430;

/** Emulates the phone's text size setting, which a browser lacks. Needs Chromium's mobile mode. */
function TextScale({ fontScale }) {
  Dimensions.get("window").fontScale = fontScale;
  const capTo = (maxScale) =>
    `{ text-size-adjust: ${Math.min(fontScale, maxScale) * 100}% }`;
  // These rules mirror the app's maxFontSizeMultiplier values, which react-native-web ignores.
  const rules = [
    `body ${capTo(Infinity)}`,
    `[style*="font-size: 32px"] ${capTo(1.3)}`,
    `[style*="font-size: 25px"] ${capTo(1.4)}`,
    `[style*="font-size: 20px"] ${capTo(1.6)}`,
    `[data-testid="screen-header"] * ${capTo(1.4)}`,
    `[role="tab"] ${capTo(1.1)}`,
    `body [style*="MaterialDesignIcons"], [data-testid="dev-marker"], body [data-testid="map-pin"] * ${capTo(1)}`,
  ];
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
