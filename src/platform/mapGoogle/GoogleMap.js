import { SECOND_MS } from "@vardkase/domain/time.js";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { MAX_ZOOM, MIN_ZOOM } from "~/map/viewport";
import { useTheme } from "~/theme";
import GoogleMarkers from "./GoogleMarkers";
import GoogleShapes from "./GoogleShapes";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "./mapStyles";
import { useGoogleCamera } from "./useGoogleCamera";

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** The renderer on Google's base map. docs/map.md describes a renderer's props. */
export default function GoogleMap({
  viewport,
  overlays,
  isVisible,
  onCameraChange,
  onMapPress,
  onMarkerPress,
  onLoadTimeout,
}) {
  const { dark: isDark } = useTheme();
  const cameraProps = useGoogleCamera(viewport, onCameraChange);
  const [isLoaded, setIsLoaded] = useState(false);

  // The library has no event for failed tiles, and a hidden map loads none.
  useEffect(() => {
    if (isLoaded || !isVisible) return undefined;
    const timer = setTimeout(onLoadTimeout, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isVisible, onLoadTimeout]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A marker's press event can bubble up to the map.
    if (action === "marker-press") return;
    onMapPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      style={styles.map}
      testID="map-google"
      onMapLoaded={() => setIsLoaded(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
      {...cameraProps}
    >
      <GoogleShapes overlays={overlays} isDark={isDark} />
      <GoogleMarkers
        overlays={overlays}
        onMapPress={onMapPress}
        onMarkerPress={onMarkerPress}
      />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
