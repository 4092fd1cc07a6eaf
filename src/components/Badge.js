import { StyleSheet, View } from "react-native";
import { useTheme } from "~/theme";
import Icon from "./Icon";
import Text from "./Text";

/** `fill` and `color` are theme colours' names or colour values. */
export default function Badge({
  label,
  icon,
  fill = "primaryContainer",
  color = "primary",
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] ?? fill }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    borderRadius: 14,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
