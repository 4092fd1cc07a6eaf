import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { boundaries } from "~/location/boundaries";
import { constrainCamera, fitBbox, SWEDEN_BBOX } from "~/map/viewport";

const MUNICIPALITY_ZOOM = 9;
const FRAME_PADDING = 48;
// The chips above and the controls below hide about this much of the map.
const CONTROLS_HEIGHT = 88;
// The header and the tab bar, until the map has been measured.
const ESTIMATED_BAR_HEIGHT = 160;

/** Returns the target that shows the municipality `code` at `zoom`, or the whole country without one. */
export function getMunicipalityTarget(code, zoom) {
  const center = boundaries.getCenter(code);
  return center ? { ...center, zoom } : { bbox: SWEDEN_BBOX, maxZoom: zoom };
}

function resolveCamera(target, size) {
  if (!target.bbox) return target;
  const fit = { padding: FRAME_PADDING, maxZoom: target.maxZoom };
  const clearSize = { ...size, height: size.height - CONTROLS_HEIGHT };
  return constrainCamera(fitBbox(target.bbox, clearSize, fit));
}

/**
 * Returns the map's `viewport`, `handleLayout` for its view, and `moveTo(target)`. A target is a
 * camera or `{ bbox, maxZoom }`. The map opens on the municipality and not on the position,
 * because tile requests disclose the area in view to Google.
 */
export function useViewport() {
  const window = useWindowDimensions();
  const municipalityCode = useActiveMunicipality()?.code;
  const [target, moveTo] = useState(null);
  const [size, setSize] = useState({
    width: window.width,
    height: window.height - ESTIMATED_BAR_HEIGHT,
  });

  const viewport = useMemo(() => {
    const { lat, lon, zoom } = resolveCamera(
      target ?? getMunicipalityTarget(municipalityCode, MUNICIPALITY_ZOOM),
      size,
    );
    return { lat, lon, zoom, ...size };
  }, [target, municipalityCode, size]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab can report an empty layout.
    if (layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return { viewport, moveTo, handleLayout };
}
