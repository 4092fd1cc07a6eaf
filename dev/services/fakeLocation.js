import { createEmitter } from "./createEmitter";

export const SUNDSVALL_POSITION = { lat: 62.3908, lon: 17.3069 };
const OSLO_POSITION = { lat: 59.91, lon: 10.75 };

/** `condition` is "granted", "denied", "off", "slow" or "abroad", and can be changed later. */
export function createFakeLocation({
  condition = "granted",
  position = SUNDSVALL_POSITION,
} = {}) {
  const emitter = createEmitter();

  const readPosition = () => ({
    accuracy: 15,
    at: Date.now(),
    ...(location.condition === "abroad" ? OSLO_POSITION : location.position),
  });
  const getPermissionState = async () =>
    location.condition === "denied" ? "denied" : "granted";

  const location = {
    condition,
    position,
    getPermissionState,
    requestPermission: getPermissionState,
    isEnabled: async () => location.condition !== "off",
    getPosition: () =>
      location.condition === "slow"
        ? new Promise(() => {})
        : Promise.resolve(readPosition()),
    watchPosition: (options, handler) => emitter.subscribe(handler),
    moveTo(nextPosition) {
      location.position = nextPosition;
      emitter.emit(readPosition());
    },
  };
  return location;
}
