import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { TOUCH_TARGET } from "~/theme";
import Icon from "./Icon";
import Text from "./Text";

/** Shows the current choice on the header and opens its picker. */
export default function DropdownButton({
  icon,
  label,
  hint,
  variant = "label",
  style,
  ...props
}) {
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityHint={hint}
      borderless
      style={[styles.button, style]}
      {...props}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={20} color="onHeader" />}
        <Text
          variant={variant}
          color="onHeader"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
          testID="dropdown-label"
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    borderRadius: TOUCH_TARGET / 2,
    justifyContent: "center",
    paddingHorizontal: 12,
  },
  content: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
