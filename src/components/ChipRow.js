import { ScrollView } from "react-native";
import { Chip } from "react-native-paper";
import { createThemedStyles, SCREEN_PADDING, TEXT_VARIANTS } from "~/theme";
import Icon from "./Icon";

// A chip is drawn 36 dp high and extends its touch target to 48.
const HIT_SLOP = { top: 6, bottom: 6 };

/** A scrolling row of chips. `options` is `{ value, label, icon }[]`. */
export default function ChipRow({ options, selectedValues, onSelect }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, icon }) => {
        const isSelected = selectedValues.includes(value);
        const color = isSelected ? "onPrimary" : "onSurface";
        return (
          <Chip
            key={value}
            selected={isSelected}
            showSelectedCheck={false}
            hitSlop={HIT_SLOP}
            icon={icon && (() => <Icon name={icon} size={18} color={color} />)}
            style={[styles.chip, isSelected && styles.selectedChip]}
            textStyle={[styles.label, isSelected && styles.selectedLabel]}
            onPress={() => onSelect(value)}
          >
            {label}
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  chip: {
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { ...TEXT_VARIANTS.label, color: colors.onSurface, marginVertical: 8 },
  selectedLabel: { color: colors.onPrimary },
}));
