import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import IconTile from "./IconTile";
import Text from "./Text";

/** The top of a card that reports a state. `icon` holds the props of an IconTile. */
export default function StatusHeading({ icon, title, text }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.heading}>
      {!hasLargeText && <IconTile {...icon} />}
      <View style={styles.texts}>
        <Text isHeading variant="cardTitle">
          {title}
        </Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
