import { StyleSheet, View } from "react-native";
import { useTheme } from "~/theme";
import Icon from "./Icon";

/** An icon on a tinted square, or on a disc if `isRound`. */
export default function IconTile({
  name,
  size = 40,
  isRound,
  color = "primary",
  fill = "primaryContainer",
}) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : 12,
    backgroundColor: colors[fill] ?? fill,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
