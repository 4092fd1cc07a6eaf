import { beforeEach } from "node:test";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { createFireRiskSource } from "../../relay/sources/fireRisk/index.js";
import { createSourcePoller } from "./sourcePoller.js";
import { useStubServer } from "./useStubServer.js";

const START_TIME = Date.parse("2027-07-10T12:00:00Z");

/**
 * Registers node:test hooks that give each test a new fire risk source, and a stub on the same fake
 * `clock`, out of season and without bans. `pollAfter(delayMs)` advances the clock and polls.
 */
export function useFireRiskPoller() {
  const clock = { now: START_TIME };
  const stub = useStubServer({ getNow: () => clock.now });
  let poller;

  beforeEach(() => {
    clock.now = START_TIME;
    stub.updateState("smhi-fire", { changedAt: START_TIME });
    poller = createSourcePoller(createFireRiskSource, { stub });
  });

  function pollAfter(delayMs = HOUR_MS) {
    clock.now += delayMs;
    return poller.poll(clock.now);
  }

  /** Returns a function that counts the requests to `path` of `authority` from now on. */
  function startRequestCount(authority, path) {
    const initialCount = stub.getRequestCount(authority, path);
    return () => stub.getRequestCount(authority, path) - initialCount;
  }

  return {
    stub,
    clock,
    pollAfter,
    startRequestCount,
    getPoller: () => poller,
  };
}
