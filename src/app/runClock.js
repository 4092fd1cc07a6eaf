import { SECOND_MS } from "@vardkase/domain/time.js";
import { runInForeground } from "~/lib/runInForeground";
import { getCorrectedNow } from "~/stores/datasets";

const TICK_INTERVAL_MS = 5 * SECOND_MS;

/** Advances the clock store, so that expiry and data age are evaluated as time passes. */
export function runClock(stores) {
  function updateClock() {
    stores.clock.setState({
      now: getCorrectedNow(stores.datasets.getState()),
      deviceNow: Date.now(),
    });
  }

  // New data is stamped with the current time, which must not be ahead of the store's.
  const unsubscribeDatasets = stores.datasets.subscribe(updateClock);
  const stopTicking = runInForeground(stores, () => {
    updateClock();
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  return () => {
    unsubscribeDatasets();
    stopTicking();
  };
}
