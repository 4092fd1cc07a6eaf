import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { TOUCH_TARGET, useTheme } from "~/theme";
import Icon from "./Icon";

/** A round 48 dp button. `label` is its accessible name; `color` and `fill` name theme colours. */
export default function IconButton({
  icon,
  label,
  hint,
  color = "primary",
  fill,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityHint={hint}
      borderless
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
