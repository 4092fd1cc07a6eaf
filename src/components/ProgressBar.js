import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { useTheme } from "~/theme";

/**
 * A bar filled to `ratio`, from 0 to 1. `color` and `trackColor` name theme colours.
 * Put the value in text beside it: it is hidden from screen readers, to which Paper's bar is always "busy".
 */
export default function ProgressBar({
  ratio,
  color = "primary",
  trackColor = "outlineVariant",
  style,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      <PaperProgressBar
        progress={ratio}
        color={colors[color]}
        style={[styles.bar, { backgroundColor: colors[trackColor] }]}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
