import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Badge from "~/components/Badge";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { capitalizeFirst } from "~/i18n/format";

/** One item with its advice. The whole row is the checkbox. */
export default function ItemRow({ itemId, amount, isDone, onToggle }) {
  const { t } = useTranslation();
  return (
    <TouchableRipple
      accessibilityRole="checkbox"
      aria-checked={isDone}
      onPress={onToggle}
    >
      <View style={styles.row}>
        <Icon
          name={isDone ? "checkbox-marked" : "checkbox-blank-outline"}
          size={28}
          color={isDone ? "success" : "outline"}
        />
        <View style={styles.texts}>
          <Text variant="cardTitle">{t(`checklists.item.${itemId}.text`)}</Text>
          {amount && <Badge label={capitalizeFirst(amount)} />}
          <Text variant="note">{t(`checklists.item.${itemId}.advice`)}</Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 4, paddingTop: 3 },
});
