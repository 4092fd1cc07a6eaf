import { View } from "react-native";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { createThemedStyles } from "~/theme";

const DISC_SIZE = 32;

/** A numbered step. The number moves into the title when the text is large. */
export default function StepRow({ number, title, text }) {
  const hasLargeText = useHasLargeText();
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      {!hasLargeText && (
        <View style={styles.disc}>
          <Text variant="cardTitle" weight="bold" color="onPrimary">
            {number}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle" weight="bold">
          {hasLargeText ? `${number}. ${title}` : title}
        </Text>
        <Text color="onSurfaceVariant">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, gap: 2, paddingTop: 5 },
}));
