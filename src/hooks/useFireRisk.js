import { resolveBurnBan } from "@vardkase/domain/fireRisk.js";
import { useEffect, useState } from "react";
import { fetchFireRisk } from "~/datasets/fetchFireRisk";
import { useAppStore } from "./useAppStore";
import { useDataset } from "./useDataset";
import { useNow } from "./useNow";
import { useRuntime } from "./useRuntime";

/** Requests the FireRisk of `municipalityCode` when `isEnabled` becomes true, and again on `retry()`. */
function useFireRiskRequest(municipalityCode, isEnabled) {
  const { services } = useRuntime();
  const [result, setResult] = useState(null);
  const hasResult = result?.municipalityCode === municipalityCode;
  const isPending = isEnabled && !hasResult;

  useEffect(() => {
    if (!isPending) return;
    let isCancelled = false;
    fetchFireRisk(services, municipalityCode)
      .catch(() => null)
      .then((fireRisk) => {
        if (!isCancelled) setResult({ municipalityCode, fireRisk });
      });
    return () => {
      isCancelled = true;
    };
  }, [services, municipalityCode, isPending]);

  return {
    fireRisk: hasResult ? result.fireRisk : null,
    isPending,
    retry: () => setResult(null),
  };
}

/**
 * Returns `{ fireRisk, burnBan, isLoading, retry }` for a municipality. `fireRisk` is null
 * if there is none; see resolveBurnBan for `burnBan`. The code is sent to the relay only when the
 * dataset has been requested and lacks the municipality, or has it as partial.
 */
export function useFireRisk(municipalityCode) {
  const now = useNow();
  const isOnline = useAppStore("device", (device) => device.isOnline);
  const { payload, etag, fetchedAt, isSettled } = useDataset("fire-risk");
  const listedFireRisk = payload?.municipalities?.[municipalityCode] ?? null;
  const isMissing =
    listedFireRisk === null || listedFireRisk.isPartial === true;
  const request = useFireRiskRequest(
    municipalityCode,
    isMissing && isSettled && isOnline,
  );

  const fireRisk = (isMissing && request.fireRisk) || listedFireRisk;
  const isFromDataset = fireRisk !== null && fireRisk === listedFireRisk;
  // A push snapshot advances fetchedAt and clears the ETag, but does not update `municipalities`.
  const confirmedAt = isFromDataset && etag !== null ? fetchedAt : null;
  const change = payload?.items.find((item) =>
    item.areas.includes(municipalityCode),
  );

  return {
    fireRisk,
    burnBan: resolveBurnBan({ fireRisk, confirmedAt, change, now }),
    isLoading:
      fireRisk === null && isOnline && (!isSettled || request.isPending),
    retry: request.retry,
  };
}
