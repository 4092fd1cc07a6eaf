import { createEmitter } from "./services/createEmitter";

export function createFakePush({ notifications }) {
  const emitter = createEmitter();
  return {
    subscribe() {},
    unsubscribe() {},
    onMessage: emitter.subscribe,
    getPermissionState: () => notifications.getPermissionState(),
    emit: emitter.emit,
  };
}
