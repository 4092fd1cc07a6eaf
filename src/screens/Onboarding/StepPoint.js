import { StyleSheet } from "react-native";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";

export default function StepPoint({ icon, title, text }) {
  return (
    <ListRow icon={icon} title={title} style={styles.point}>
      <Text variant="note">{text}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  point: {
    minHeight: 0,
    alignItems: "flex-start",
    gap: 14,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
