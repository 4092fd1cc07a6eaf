export function createPushTransport({ notifications }) {
  return {
    subscribe() {},
    unsubscribe() {},
    onMessage: () => () => {},
    getPermissionState: () => notifications.getPermissionState(),
  };
}
