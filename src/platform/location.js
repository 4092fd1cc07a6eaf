import * as Location from "expo-location";

// Android's dialog about location accuracy would otherwise appear each time the app opens.
const COARSE_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 250,
  mayShowUserSettingsDialog: false,
};
const PRECISE_OPTIONS = {
  ...COARSE_OPTIONS,
  accuracy: Location.Accuracy.High,
  // With a distance filter, the position of someone who stands still would look old.
  distanceInterval: 0,
  timeInterval: 5000,
};

function toPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: coords.accuracy,
    at: timestamp,
  };
}

export const location = {
  getPermissionState: async () =>
    (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).status,
  isEnabled: () => Location.hasServicesEnabledAsync(),
  getPosition: async () =>
    toPosition(await Location.getCurrentPositionAsync(COARSE_OPTIONS)),
  watchPosition({ isPrecise }, handler) {
    // Without permission the watch is refused, which getPermissionState reports.
    const subscriptionPromise = Location.watchPositionAsync(
      isPrecise ? PRECISE_OPTIONS : COARSE_OPTIONS,
      (update) => handler(toPosition(update)),
    ).catch(() => null);
    return async () => (await subscriptionPromise)?.remove();
  },
};
