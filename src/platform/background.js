export function createBackgroundService() {
  return {};
}
