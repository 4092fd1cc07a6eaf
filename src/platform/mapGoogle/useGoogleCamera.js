import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "~/hooks/useReducedMotion";

const ANIMATION_MS = 300;

function toGoogleCamera({ lat, lon, zoom }) {
  const center = { latitude: lat, longitude: lon };
  return { center, zoom, heading: 0, pitch: 0 };
}

/** Returns the MapView props that synchronise its camera with `{ lat, lon, zoom }` in both directions. */
export function useGoogleCamera({ lat, lon, zoom }, onCameraChange) {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => toGoogleCamera({ lat, lon, zoom }));
  // Where the native map is, or is heading. A camera that it reported is not sent back to it.
  const nativeCamera = useRef({ lat, lon, zoom });

  useEffect(() => {
    const camera = { lat, lon, zoom };
    const isCurrent = Object.keys(camera).every(
      (key) => camera[key] === nativeCamera.current[key],
    );
    if (!isReady || isCurrent) return;
    nativeCamera.current = camera;
    if (isMotionReduced) {
      mapRef.current.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current.animateCamera(toGoogleCamera(camera), {
        duration: ANIMATION_MS,
      });
    }
  }, [isReady, isMotionReduced, lat, lon, zoom]);

  // The event's region has no zoom, so the camera is read from the map.
  async function reportCamera() {
    if (!isReady) return;
    const camera = await mapRef.current.getCamera();
    nativeCamera.current = {
      lat: camera.center.latitude,
      lon: camera.center.longitude,
      zoom: camera.zoom,
    };
    onCameraChange(nativeCamera.current);
  }

  return {
    ref: mapRef,
    initialCamera,
    onMapReady: () => setIsReady(true),
    onRegionChangeComplete: reportCamera,
  };
}
