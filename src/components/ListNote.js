import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";

/** A line of secondary text above or below the cards of a list. */
export default function ListNote({ icon, children }) {
  return (
    <View style={styles.note}>
      {icon && (
        <Icon
          name={icon}
          size={16}
          color="onSurfaceVariant"
          style={styles.icon}
        />
      )}
      <Text variant="secondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 6, marginHorizontal: 4 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
