import { View } from "react-native";
import { createThemedStyles } from "~/theme";
import ListRow from "./ListRow";

/**
 * A ListRow that is one switch as a whole, for touch and for the screen reader.
 * The switch is drawn here because Paper's is a second control and has the Material 2 shape.
 */
export default function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...props
}) {
  const styles = useStyles();
  const trackStyle = [
    styles.track,
    value && styles.checkedTrack,
    disabled && styles.disabledTrack,
  ];
  const thumbStyle = [
    styles.thumb,
    value && styles.checkedThumb,
    disabled && styles.disabledThumb,
  ];

  return (
    <ListRow
      accessibilityRole="switch"
      aria-checked={value}
      disabled={disabled}
      trailing={
        <View style={trackStyle}>
          <View style={thumbStyle} />
        </View>
      }
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    alignItems: "flex-start",
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  checkedTrack: {
    alignItems: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  disabledTrack: {
    borderColor: colors.surfaceDisabled,
    backgroundColor: colors.surfaceDisabled,
  },
  thumb: {
    width: 16,
    height: 16,
    margin: 6,
    borderRadius: 12,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    margin: 2,
    backgroundColor: colors.onPrimary,
  },
  disabledThumb: { backgroundColor: colors.surface },
}));
