import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "~/theme";
import IconButton from "./IconButton";
import Text from "./Text";

/** A labelled count between a minus and a plus button, which call `onStep` with -1 and 1. */
export default function Stepper({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  min,
  max,
  onStep,
}) {
  function getButtonProps(disabled) {
    return {
      disabled,
      color: disabled ? "onSurfaceDisabled" : "primary",
      fill: disabled ? "background" : "primaryContainer",
      // A screen reader stays on the button and reads the new value from it.
      accessibilityValue: { text: String(value) },
    };
  }

  return (
    <View style={styles.row}>
      <Text variant="cardTitle">{label}</Text>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={decreaseLabel}
          onPress={() => onStep(-1)}
          {...getButtonProps(value <= min)}
        />
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          label={increaseLabel}
          onPress={() => onStep(1)}
          {...getButtonProps(value >= max)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  controls: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: TOUCH_TARGET, textAlign: "center" },
});
