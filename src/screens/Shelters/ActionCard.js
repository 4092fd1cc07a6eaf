import { Children } from "react";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";

/** A card that explains a condition. Its `children` are buttons, which share a row where they fit. */
export default function ActionCard({ icon, title, text, children, ...props }) {
  const hasLargeText = useHasLargeText();
  return (
    <Card contentStyle={styles.card} {...props}>
      <View style={styles.summary}>
        {!hasLargeText && <IconTile name={icon} />}
        <View style={styles.texts}>
          <Text isHeading variant="cardTitle">
            {title}
          </Text>
          <Text variant="note">{text}</Text>
        </View>
      </View>
      {children && (
        <View style={styles.actions}>
          {Children.toArray(children).map((button) => (
            <View key={button.key} style={styles.action}>
              {button}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: "row", gap: 12 },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, maxWidth: "100%" },
});
