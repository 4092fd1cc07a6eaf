import { beforeEach } from "node:test";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { createFireRiskSource } from "../../relay/sources/fireRisk/index.js";
import { useSourcePoller } from "./useSourcePoller.js";

const START_TIME = Date.parse("2027-07-10T12:00:00Z");

/** As useSourcePoller, for the fire risk source with hourly polls, out of season and without bans. */
export function useFireRiskPoller() {
  const fixture = useSourcePoller(createFireRiskSource, {
    startTime: START_TIME,
    defaultDelayMs: HOUR_MS,
  });
  const { stub } = fixture;
  beforeEach(() => stub.updateState("smhi-fire", { changedAt: START_TIME }));

  /** Returns a function that counts the requests to `path` of `authority` from now on. */
  function startRequestCount(authority, path) {
    const initialCount = stub.getRequestCount(authority, path);
    return () => stub.getRequestCount(authority, path) - initialCount;
  }

  return { ...fixture, startRequestCount };
}
