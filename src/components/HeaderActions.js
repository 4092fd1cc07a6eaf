import { StyleSheet, View } from "react-native";

/** Groups several controls as the `actions` of a Header. */
export default function HeaderActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    maxWidth: "100%",
    marginLeft: "auto",
    flexDirection: "row",
    alignItems: "center",
  },
});
