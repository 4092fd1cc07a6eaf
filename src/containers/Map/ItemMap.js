import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppStore } from "~/hooks/useAppStore";
import { isPointItem } from "~/map/itemGeometry";
import { createMemberMarker } from "~/map/markers";
import { createOverlays } from "~/map/overlays";
import { fitBbox } from "~/map/viewport";
import MapCanvas from "./MapCanvas";
import MapCredit from "./MapCredit";

const HEIGHT = 168;
const PADDING = 18;
// The map has no streets, so the view must be wide enough to include a coast or a town.
const MAX_ZOOM = 10;

/** A small static map of `item` inside `bbox`. It loads no tiles, so it works offline. */
export default function ItemMap({ item, bbox }) {
  const [width, setWidth] = useState(0);
  const position = useAppStore("location", (state) =>
    state.status === "found" ? state.position : null,
  );

  const viewport = useMemo(() => {
    const size = { width, height: HEIGHT };
    const fit = { padding: PADDING, maxZoom: MAX_ZOOM };
    return width > 0 ? { ...fitBbox(bbox, size, fit), ...size } : null;
  }, [bbox, width]);
  const overlays = useMemo(
    () =>
      viewport &&
      createOverlays({
        viewport,
        position,
        areaItems: [item],
        selectedMarker: isPointItem(item) ? createMemberMarker(item) : null,
      }),
    [viewport, position, item],
  );

  return (
    <View
      style={styles.map}
      testID="item-map"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {viewport && <MapCanvas viewport={viewport} overlays={overlays} />}
      <MapCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: HEIGHT, overflow: "hidden" },
});
