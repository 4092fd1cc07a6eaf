export function createNotificationService() {
  return {};
}
