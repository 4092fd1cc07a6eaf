import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "~/theme";
import FireRiskScale from "./FireRiskScale";
import LocateButton from "./LocateButton";
import Pill from "./Pill";
import ScaleBar from "./ScaleBar";
import ZoomButtons from "./ZoomButtons";

/** The controls in the map's bottom corners. */
export default function BottomBar({
  viewport,
  fireRiskIndexes,
  isSimplified,
  onMove,
  onOpenLegend,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.legends}>
        {fireRiskIndexes && <FireRiskScale indexByCode={fireRiskIndexes} />}
        {isSimplified && (
          <Pill
            icon="map-outline"
            label={t("map.simplified.title")}
            hint={t("map.simplified.hint")}
            onPress={onOpenLegend}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <ZoomButtons viewport={viewport} onMove={onMove} />
        <LocateButton zoom={viewport.zoom} onMove={onMove} />
      </View>
      {isSimplified && <ScaleBar viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    // Google's logo, or the scale bar, and the credit lie under the controls.
    paddingBottom: 34,
    pointerEvents: "box-none",
  },
  legends: {
    flex: 1,
    alignItems: "flex-start",
    gap: 8,
    pointerEvents: "box-none",
  },
  buttons: { gap: 12, pointerEvents: "box-none" },
});
