import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { createThemedStyles, TOUCH_TARGET } from "~/theme";
import Text from "./Text";

/**
 * Picks one of `options` (`{ value, label }[]`); `label` names the group. Unlike those of
 * Paper's SegmentedButtons, the segments are 48 dp high and stack when the text is large.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  disabled = false,
  onChange,
  style,
}) {
  const isStacked = useHasLargeText();
  const styles = useStyles();
  const selectedStyle = disabled ? styles.disabledSelected : styles.selected;

  function getLabelColor(isSelected) {
    if (disabled) return "onSurfaceVariant";
    return isSelected ? "onPrimary" : "onSurface";
  }

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      style={[styles.group, !isStacked && styles.row, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            borderless
            disabled={disabled}
            style={[
              styles.segment,
              !isStacked && styles.rowSegment,
              isSelected && selectedStyle,
            ]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={getLabelColor(isSelected)}>
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.background,
  },
  row: { flexDirection: "row" },
  segment: {
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderRadius: TOUCH_TARGET / 2,
  },
  rowSegment: { flex: 1 },
  selected: { backgroundColor: colors.primary },
  disabledSelected: { backgroundColor: colors.surfaceDisabled },
}));
