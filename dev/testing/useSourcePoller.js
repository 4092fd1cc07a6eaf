import { beforeEach } from "node:test";
import { createSourcePoller } from "./sourcePoller.js";
import { useStubServer } from "./useStubServer.js";

/**
 * Registers node:test hooks that give each test a new source from `createSource`, and a stub on the
 * same fake `clock`, which starts at `startTime`. `pollAfter(delayMs)` advances the clock and polls.
 */
export function useSourcePoller(createSource, { startTime, defaultDelayMs }) {
  const clock = { now: startTime };
  // Registered first, so that the stub creates its data at startTime whichever test ran before.
  beforeEach(() => {
    clock.now = startTime;
  });
  const stub = useStubServer({ getNow: () => clock.now });
  let poller;
  beforeEach(() => {
    poller = createSourcePoller(createSource, { stub });
  });

  function pollAfter(delayMs = defaultDelayMs) {
    clock.now += delayMs;
    return poller.poll(clock.now);
  }

  return { stub, clock, pollAfter, getPoller: () => poller };
}
