import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Badge from "~/components/Badge";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { capitalizeFirst } from "~/i18n/format";

const CHECKBOX_SIZE = 28;
const CHECKBOX_GAP = 12;

/** One item with its advice, which takes the full width when the text is large. The whole row is the checkbox. */
export default function ItemRow({ itemId, amount, isDone, onToggle }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <TouchableRipple
      accessibilityRole="checkbox"
      aria-checked={isDone}
      onPress={onToggle}
    >
      <View style={styles.row}>
        <View style={styles.titleLine}>
          <Icon
            name={isDone ? "checkbox-marked" : "checkbox-blank-outline"}
            size={CHECKBOX_SIZE}
            color={isDone ? "success" : "outline"}
          />
          <Text variant="cardTitle" style={styles.title}>
            {t(`checklists.item.${itemId}.text`)}
          </Text>
        </View>
        <View style={[styles.details, !hasLargeText && styles.indented]}>
          {amount && <Badge label={capitalizeFirst(amount)} />}
          <Text variant="note">{t(`checklists.item.${itemId}.advice`)}</Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: CHECKBOX_GAP },
  title: { flex: 1 },
  details: { gap: 4 },
  indented: { paddingLeft: CHECKBOX_SIZE + CHECKBOX_GAP },
});
