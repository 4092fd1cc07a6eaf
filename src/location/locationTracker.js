import { SECOND_MS } from "@vardkase/domain/time.js";
import { runInForeground } from "~/lib/runInForeground";
import { runWithTimeout } from "~/lib/runWithTimeout";
import { boundaries } from "./boundaries";

const POSITION_TIMEOUT_MS = 12 * SECOND_MS;

/** Keeps the location store current while the app is in the foreground. */
export function createLocationTracker({ services, stores }) {
  let stopWatching = null;
  let preciseWatchCount = 0;

  const hasCurrentPosition = () =>
    ["found", "outside"].includes(stores.location.getState().status);

  // Without this, losing the position would silently end warnings for the last municipality.
  function retainMunicipality() {
    const { municipalityCode } = stores.location.getState();
    const settings = stores.settings.getState();
    if (municipalityCode !== null && settings.municipalityMode === "location") {
      settings.update({
        fixedMunicipalityCode: municipalityCode,
      });
    }
  }

  function setPosition(position) {
    const municipalityCode = boundaries.findMunicipalityCode(position);
    if (municipalityCode === null) retainMunicipality();
    const status = municipalityCode === null ? "outside" : "found";
    stores.location.setState({ status, position, municipalityCode });
  }

  // A coarse fix must not replace the precise one that orders the nearest shelters.
  function setCoarsePosition(position) {
    if (preciseWatchCount === 0) setPosition(position);
  }

  function watchPrecisely() {
    preciseWatchCount += 1;
    const stopWatch = services.location.watchPosition(
      { isPrecise: true },
      setPosition,
    );
    return () => {
      preciseWatchCount -= 1;
      stopWatch();
    };
  }

  function setWatching(shouldWatch) {
    stopWatching?.();
    stopWatching = shouldWatch
      ? services.location.watchPosition({ isPrecise: false }, setCoarsePosition)
      : null;
  }

  async function readPosition(permissionState) {
    if (permissionState !== "granted") {
      retainMunicipality();
      stores.location.setState({
        status: "denied",
        position: null,
        municipalityCode: null,
      });
    } else if (!(await services.location.isEnabled())) {
      stores.location.setState({ status: "off" });
    } else {
      setWatching(stores.device.getState().isForeground);
      if (preciseWatchCount > 0 && hasCurrentPosition()) return;
      stores.location.setState({ status: "locating" });
      setPosition(
        await runWithTimeout(
          () => services.location.getPosition(),
          POSITION_TIMEOUT_MS,
        ),
      );
    }
  }

  /** Reads the position, asking for permission if `shouldPrompt`. Resolves to the store's new status. */
  async function locate({ shouldPrompt }) {
    try {
      await readPosition(
        await (shouldPrompt
          ? services.location.requestPermission()
          : services.location.getPermissionState()),
      );
    } catch {
      // The watcher may have delivered a position in the meantime.
      if (!hasCurrentPosition()) {
        stores.location.setState({ status: "timeout" });
      }
    }
    return stores.location.getState().status;
  }

  function trackPosition() {
    if (stores.settings.getState().onboarded) locate({ shouldPrompt: false });
    return () => setWatching(false);
  }

  return {
    locate,
    /** Follows the position precisely until the returned function is called. */
    followPrecisely: () => runInForeground(stores, watchPrecisely),
    start: () => runInForeground(stores, trackPosition),
  };
}
