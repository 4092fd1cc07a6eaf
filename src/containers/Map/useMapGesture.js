import { useEffect, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  createProjection,
  OVERSCAN_RATIO,
  panViewport,
  scaleViewport,
} from "~/map/viewport";

const MAX_ZOOM_OFFSET = 0.5;
const MAX_TAP_DISTANCE_DP = 10;

/** Returns the translation and zoom difference that map a rendering of `viewport` onto `camera`. */
function getCameraOffset(viewport, camera) {
  const center = createProjection({ ...viewport, ...camera })(
    viewport.lon,
    viewport.lat,
  );
  return {
    x: center.x - viewport.width / 2,
    y: center.y - viewport.height / 2,
    zoom: camera.zoom - viewport.zoom,
  };
}

function isPastOverscan(viewport, { x, y, zoom }) {
  return (
    Math.abs(x) > viewport.width * OVERSCAN_RATIO ||
    Math.abs(y) > viewport.height * OVERSCAN_RATIO ||
    Math.abs(zoom) > MAX_ZOOM_OFFSET
  );
}

/**
 * Returns the pan, pinch and tap `gesture`, and the `transform` of the canvas. A gesture only transforms
 * the canvas; `onCameraChange` redraws it when its edge would show and when the gesture ends.
 */
export function useMapGesture({ viewport, onCameraChange, onTap }) {
  const [gestureCamera, setGestureCamera] = useState(null);
  // Several events can arrive between two renders.
  const latestViewport = useRef(viewport);

  useEffect(() => {
    if (gestureCamera === null) latestViewport.current = viewport;
  }, [viewport, gestureCamera]);

  function moveCamera(camera) {
    latestViewport.current = { ...viewport, ...camera };
    setGestureCamera(camera);
    if (isPastOverscan(viewport, getCameraOffset(viewport, camera)))
      onCameraChange(camera);
  }

  function endGesture() {
    const { lat, lon, zoom } = latestViewport.current;
    onCameraChange({ lat, lon, zoom });
    setGestureCamera(null);
  }

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      moveCamera(panViewport(latestViewport.current, { x, y })),
    )
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      moveCamera(scaleViewport(latestViewport.current, scaleChange, { x, y })),
    )
    .onEnd(endGesture);
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_DP)
    .onStart(({ x, y }) => onTap({ x, y }));

  const offset = getCameraOffset(viewport, gestureCamera ?? viewport);
  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    transform: [
      { translateX: offset.x },
      { translateY: offset.y },
      { scale: 2 ** offset.zoom },
    ],
  };
}
