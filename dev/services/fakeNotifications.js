export function createFakeNotifications({ permissionState = "granted" } = {}) {
  return { getPermissionState: async () => permissionState };
}
