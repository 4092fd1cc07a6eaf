import { createStore } from "zustand";

/** `now` is corrected by the relay's clock and dates items; `deviceNow` measures elapsed time. */
export function createClockStore() {
  return createStore(() => ({ now: Date.now(), deviceNow: Date.now() }));
}
