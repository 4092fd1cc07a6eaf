/**
 * Calls `startTask` each time the app enters the foreground, and the function
 * that it returns each time the app leaves. Returns a function that ends both.
 */
export function runInForeground(stores, startTask) {
  let stopTask = null;

  function setRunning(shouldRun) {
    stopTask?.();
    stopTask = shouldRun ? startTask() : null;
  }

  setRunning(stores.device.getState().isForeground);
  const unsubscribe = stores.device.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground) {
      setRunning(state.isForeground);
    }
  });

  return () => {
    unsubscribe();
    setRunning(false);
  };
}
