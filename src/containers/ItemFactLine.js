import { StyleSheet, View } from "react-native";
import Text from "~/components/Text";
import ItemBadges from "./ItemBadges";

/** The badges of `item`, then `text`, which takes the remaining props. The line wraps. */
export default function ItemFactLine({ item, text, style, ...textProps }) {
  return (
    <View style={[styles.line, style]}>
      <ItemBadges item={item} />
      {text !== "" && (
        <Text variant="secondary" style={styles.text} {...textProps}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexShrink: 1 },
});
