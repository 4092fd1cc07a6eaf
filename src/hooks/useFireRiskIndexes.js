import { findFireRiskIndex } from "@vardkase/domain/fireRisk.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { getStockholmDate } from "@vardkase/domain/time.js";
import { useMemo } from "react";
import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";

function useFireRiskByCode() {
  return useAppStore(
    "datasets",
    (state) => state["fire-risk"].payload?.municipalities,
  );
}

/** Returns today's fire risk index by code for every municipality: 1 to 6, or null for no forecast. */
export function useFireRiskIndexes() {
  const today = getStockholmDate(useNow());
  const municipalities = useFireRiskByCode();

  return useMemo(
    () =>
      Object.fromEntries(
        MUNICIPALITIES.map(({ code }) => [
          code,
          findFireRiskIndex(municipalities?.[code]?.days ?? [], today),
        ]),
      ),
    [municipalities, today],
  );
}

/** Returns whether the dataset covers today. Only then does a null index mean that SMHI has no forecast. */
export function useHasFireRiskToday() {
  const today = getStockholmDate(useNow());
  const municipalities = useFireRiskByCode();

  return useMemo(
    () =>
      Object.values(municipalities ?? {}).some(
        ({ days, forecastIssuedAt }) =>
          Boolean(forecastIssuedAt) && days.some(({ date }) => date === today),
      ),
    [municipalities, today],
  );
}
