import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";

/** A count on Home that opens its list. A null `count` is unknown and shows as a dash. */
export default function Tile({ icon, title, count, children, ...props }) {
  return (
    <Card style={styles.tile} contentStyle={styles.content} {...props}>
      <View style={styles.topLine}>
        <IconTile name={icon} />
        <Text variant="status" aria-hidden={count === null}>
          {count ?? "–"}
        </Text>
      </View>
      <Text variant="cardTitle">{title}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: { gap: 3, padding: 14 },
  topLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: 6,
  },
});
