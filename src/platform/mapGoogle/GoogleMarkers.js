import { Platform } from "react-native";
import { Marker } from "react-native-maps";
import { PIN_BITMAPS } from "~/assets/pins";
import { getBitmapName } from "~/map/pins";

// Android's marker has only `image`, and on iOS that prop would create a view.
const BITMAP_PROP = Platform.OS === "android" ? "image" : "icon";
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { position: 1, cluster: 2, pin: 3, halo: 4, selected: 5 };

// Markers are bitmaps, because custom marker views are slow and can vanish on iOS.
function BitmapMarker({ point: { lat, lon }, bitmapName, zIndex, onPress }) {
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      {...{ [BITMAP_PROP]: PIN_BITMAPS[bitmapName] }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      zIndex={zIndex}
      onPress={onPress}
    />
  );
}

export default function GoogleMarkers({ overlays, onMapPress, onMarkerPress }) {
  const { position, markers, selectedMarker } = overlays;

  function renderMarker(marker, zIndex, bitmapName = getBitmapName(marker)) {
    return (
      <BitmapMarker
        key={`${marker.key}:${bitmapName}`}
        point={marker}
        bitmapName={bitmapName}
        zIndex={zIndex}
        onPress={() => onMarkerPress(marker)}
      />
    );
  }

  return (
    <>
      {/* A marker, because showsUserLocation would let Google's SDK read the device's location. */}
      {position && (
        <BitmapMarker
          point={position}
          bitmapName="position"
          zIndex={Z_INDEXES.position}
          onPress={() => onMapPress(position)}
        />
      )}
      {markers.map((marker) =>
        renderMarker(marker, Z_INDEXES[marker.cluster ? "cluster" : "pin"]),
      )}
      {selectedMarker &&
        renderMarker(selectedMarker, Z_INDEXES.halo, "selection")}
      {selectedMarker && renderMarker(selectedMarker, Z_INDEXES.selected)}
    </>
  );
}
