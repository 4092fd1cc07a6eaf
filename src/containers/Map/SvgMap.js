import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import { findMarkerAt } from "~/map/hitTest";
import { addOverscan, unprojectPoint } from "~/map/viewport";
import MapCanvas from "./MapCanvas";
import { useMapGesture } from "./useMapGesture";

/** The renderer that needs no key and no network. docs/map.md describes a renderer's props. */
export default function SvgMap({
  viewport,
  overlays,
  onCameraChange,
  onMapPress,
  onMarkerPress,
}) {
  const canvasViewport = useMemo(() => addOverscan(viewport), [viewport]);

  function handleTap(point) {
    const markers = [...overlays.markers, overlays.selectedMarker];
    const marker = findMarkerAt(markers.filter(Boolean), viewport, point);
    if (marker) onMarkerPress(marker);
    else onMapPress(unprojectPoint(viewport, point));
  }

  const { gesture, transform } = useMapGesture({
    viewport,
    onCameraChange,
    onTap: handleTap,
  });
  const canvasOffset = {
    left: (viewport.width - canvasViewport.width) / 2,
    top: (viewport.height - canvasViewport.height) / 2,
  };

  return (
    <GestureHandlerRootView style={styles.map}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.map} testID="map-svg">
          <View style={[styles.canvas, canvasOffset, { transform }]}>
            <MapCanvas viewport={canvasViewport} overlays={overlays} />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  canvas: { position: "absolute", pointerEvents: "none" },
});
