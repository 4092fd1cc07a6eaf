import { MINUTE_MS } from "@vardkase/domain/time.js";
import { useAppStore } from "~/hooks/useAppStore";

const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_METERS = 100;

/** Returns why distances from `position` may be wrong: "off", "old", "approximate", or null. */
export function usePositionCaveat(position) {
  const isOff = useAppStore("location", ({ status }) => status === "off");
  // position.at is on the device's clock.
  const isOld = useAppStore(
    "clock",
    ({ deviceNow }) => deviceNow - position.at > MAX_CURRENT_AGE_MS,
  );
  if (isOff) return "off";
  if (isOld) return "old";
  return position.accuracy > MAX_PRECISE_ACCURACY_METERS ? "approximate" : null;
}
