/**
 * Returns a timer for one loop. `sleep` ends early on `wake` or when `signal` aborts. A `wake`
 * between two sleeps ends the next one at once, so no event is lost.
 */
export function createWakeableTimer(signal) {
  let isWakePending = false;
  let endSleep = null;

  function wake() {
    isWakePending = true;
    endSleep?.();
  }

  async function sleep(delayMs) {
    if (!isWakePending && !signal.aborted) {
      let timeout;
      await new Promise((resolve) => {
        endSleep = resolve;
        timeout = setTimeout(resolve, delayMs);
      });
      clearTimeout(timeout);
    }
    isWakePending = false;
  }

  signal.addEventListener("abort", wake);
  return { sleep, wake };
}
