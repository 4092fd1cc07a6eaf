import { StyleSheet } from "react-native";
import Text from "./Text";

export default function SectionTitle({ children, style }) {
  return (
    <Text
      isHeading
      variant="label"
      weight="bold"
      color="onSurfaceVariant"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, marginBottom: -4, marginHorizontal: 4 },
});
