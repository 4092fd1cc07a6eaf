import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { createLabels } from "~/map/labels";
import { createBasePaths, createPathFormatter } from "~/map/svgPaths";
import { useTheme } from "~/theme";
import { getMapColors } from "~/theme/mapColors";
import AreaLayer from "./AreaLayer";
import BaseLayer from "./BaseLayer";
import LabelLayer from "./LabelLayer";
import MarkerLayer from "./MarkerLayer";
import ShadingLayer from "./ShadingLayer";

/** A static rendering of `overlays` in `viewport`, drawn from bundled data alone. */
function MapCanvas({ viewport, overlays }) {
  const colors = getMapColors(useTheme().dark);
  const basePaths = useMemo(() => createBasePaths(viewport), [viewport]);
  const formatPath = createPathFormatter(viewport);
  const { width, height } = viewport;
  const labels = createLabels(viewport, overlays);

  return (
    <View
      aria-hidden
      style={[styles.canvas, { width, height, backgroundColor: colors.sea }]}
    >
      <Svg width={width} height={height}>
        <BaseLayer paths={basePaths} colors={colors}>
          <ShadingLayer overlays={overlays} formatPath={formatPath} />
          <AreaLayer overlays={overlays} formatPath={formatPath} />
        </BaseLayer>
        <LabelLayer labels={labels} colors={colors} />
      </Svg>
      <MarkerLayer viewport={viewport} overlays={overlays} />
    </View>
  );
}

export default memo(MapCanvas);

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", pointerEvents: "none" },
});
