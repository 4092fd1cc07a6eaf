import { StyleSheet, View } from "react-native";
import IconTile from "./IconTile";
import Text from "./Text";

/** The empty, error or offline state of a list: an icon, a sentence, and `children` as its actions. */
export default function StateMessage({
  icon,
  title,
  text,
  isPositive,
  children,
}) {
  const palette = isPositive
    ? { fill: "successContainer", color: "success" }
    : { fill: "surface" };
  return (
    <View style={styles.message}>
      <IconTile isRound name={icon} size={72} {...palette} />
      <View style={styles.texts}>
        <Text isHeading variant="cardTitle" style={styles.centered}>
          {title}
        </Text>
        {text && (
          <Text variant="note" style={styles.centered}>
            {text}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  texts: { gap: 4, alignSelf: "stretch" },
  centered: { textAlign: "center" },
});
