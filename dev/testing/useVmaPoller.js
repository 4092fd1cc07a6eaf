import { SECOND_MS } from "@vardkase/domain/time.js";
import { createVmaSource } from "../../relay/sources/vma/index.js";
import { useSourcePoller } from "./useSourcePoller.js";

/** As useSourcePoller, for the VMA source with a poll every 10 s. */
export function useVmaPoller() {
  return useSourcePoller(createVmaSource, {
    startTime: Date.parse("2027-02-01T12:00:00Z"),
    defaultDelayMs: 10 * SECOND_MS,
  });
}
