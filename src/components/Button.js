import { StyleSheet, View } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";
import { TOUCH_TARGET, useTheme } from "~/theme";
import Icon from "./Icon";
import Text from "./Text";

function getPalette(colors, mode) {
  return {
    filled: { fill: colors.primary, text: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, text: colors.primary },
    text: { text: colors.primary },
    disabled: { fill: colors.surfaceDisabled, text: colors.onSurfaceVariant },
  }[mode];
}

/**
 * A pill whose label wraps, which that of Paper's Button does not. `mode` is "filled", "tonal"
 * or "text"; `palette` (`{ fill, text, border }`) replaces its colours.
 */
export default function Button({
  label,
  mode = "filled",
  palette,
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, text, border } =
    palette ?? getPalette(colors, disabled ? "disabled" : mode);

  return (
    <TouchableRipple
      accessibilityRole="button"
      aria-busy={isLoading}
      borderless
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: fill },
        border && { borderColor: border, borderWidth: 1 },
        style,
      ]}
      {...props}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden size={18} color={text} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
        <Text variant="button" color={text} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={text} />}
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
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
