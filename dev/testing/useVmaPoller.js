import { beforeEach } from "node:test";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { createVmaSource } from "../../relay/sources/vma/index.js";
import { createSourcePoller } from "./sourcePoller.js";
import { useStubServer } from "./useStubServer.js";

const START_TIME = Date.parse("2027-02-01T12:00:00Z");

/**
 * Registers node:test hooks that give each test a new VMA source, and a stub on the same fake
 * `clock`. `pollAfter(delayMs)` advances the clock and polls.
 */
export function useVmaPoller() {
  const clock = { now: START_TIME };
  const stub = useStubServer({ getNow: () => clock.now });
  let poller;

  beforeEach(() => {
    clock.now = START_TIME;
    poller = createSourcePoller(createVmaSource, { stub });
  });

  function pollAfter(delayMs = 10 * SECOND_MS) {
    clock.now += delayMs;
    return poller.poll(clock.now);
  }

  return { stub, clock, pollAfter, getSource: () => poller.source };
}
