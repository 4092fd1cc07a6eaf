import { formatFireRiskIndex } from "@vardkase/domain/fireRisk.js";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Text from "~/components/Text";
import { getFireRiskColors } from "~/theme/fireRiskColors";

const WIDTH = 34;

/** A fire risk index on its colour, or a dash on grey for null. */
export default function FireRiskBadge({ index }) {
  const { fontScale } = useWindowDimensions();
  const { fill, text } = getFireRiskColors(index);
  return (
    <View
      style={[
        styles.badge,
        { minWidth: WIDTH * fontScale, backgroundColor: fill },
      ]}
    >
      <Text variant="label" weight="bold" color={text}>
        {index === null ? "–" : formatFireRiskIndex(index)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", paddingVertical: 3, borderRadius: 8 },
});
