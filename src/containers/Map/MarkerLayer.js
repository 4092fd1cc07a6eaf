import { StyleSheet, View } from "react-native";
import { HALO_SIZE } from "~/map/pins";
import { createProjection } from "~/map/viewport";
import Pin, { ClusterPin, PositionPin, SelectedPin } from "./Pin";

export default function MarkerLayer({ viewport, overlays }) {
  const { position, markers, selectedMarker } = overlays;
  const project = createProjection(viewport);

  function renderMarker({ key, lon, lat }, pin) {
    const { x, y } = project(lon, lat);
    return (
      <View key={key} style={[styles.marker, { left: x, top: y }]}>
        {pin}
      </View>
    );
  }

  return (
    <>
      {position && renderMarker(position, <PositionPin />)}
      {markers.map((marker) =>
        renderMarker(
          marker,
          marker.cluster ? (
            <ClusterPin layer={marker.layer} count={marker.count} />
          ) : (
            <Pin type={marker.type} />
          ),
        ),
      )}
      {selectedMarker &&
        renderMarker(
          selectedMarker,
          <SelectedPin type={selectedMarker.type} />,
        )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    width: HALO_SIZE,
    height: HALO_SIZE,
    marginLeft: -HALO_SIZE / 2,
    marginTop: -HALO_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
