import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import ListRow from "./ListRow";

/** A ListRow that is one switch as a whole, for touch and for the screen reader. */
export default function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...props
}) {
  return (
    <ListRow
      accessibilityRole="switch"
      aria-checked={value}
      disabled={disabled}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={disabled} />
        </View>
      }
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
