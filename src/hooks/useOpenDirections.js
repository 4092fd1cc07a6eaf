import { createDirectionsUrl } from "@vardkase/domain/shelters/directions.js";
import { Platform } from "react-native";
import { useLinks } from "./useLinks";

/** Returns `openDirections({ lat, lon })`, which hands the destination to the system's maps app. */
export function useOpenDirections() {
  const { openAppUrl } = useLinks();
  return (destination) =>
    openAppUrl(createDirectionsUrl(destination, Platform.OS));
}
