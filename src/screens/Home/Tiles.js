import { StyleSheet, useWindowDimensions, View } from "react-native";
import CardBoundary from "~/components/CardBoundary";
import { CARD_GAP } from "~/theme";
import TrafficTile from "./TrafficTile";
import WeatherTile from "./WeatherTile";

// Below this width, in unscaled dp, "Vädervarningar" no longer fits half the screen.
const MIN_SIDE_BY_SIDE_WIDTH = 350;

export default function Tiles() {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={[styles.tiles, isSideBySide && styles.row]}>
      {Object.entries({ WeatherTile, TrafficTile }).map(([name, HomeTile]) => (
        <View key={name} style={isSideBySide && styles.column}>
          <CardBoundary>
            <HomeTile />
          </CardBoundary>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: CARD_GAP },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
