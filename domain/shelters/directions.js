/**
 * Returns the link that opens the maps app of `platform` ("ios" or "android") on a destination.
 * It never carries an origin, so the position stays on the device.
 */
export function createDirectionsUrl({ lat, lon }, platform) {
  const destination = `${lat},${lon}`;
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}
