export function createMapService() {
  return {};
}
