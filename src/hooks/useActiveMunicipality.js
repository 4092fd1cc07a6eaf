import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { getActiveMunicipalityCode } from "~/stores/location";
import { useAppStore } from "./useAppStore";

/** Returns the active municipality as `{ code, name, countyCode }`, or null. */
export function useActiveMunicipality() {
  const municipalityCode = useAppStore(
    "location",
    (state) => state.municipalityCode,
  );
  return useAppStore("settings", (settings) =>
    getMunicipality(getActiveMunicipalityCode(settings, { municipalityCode })),
  );
}

/** Returns whether the active municipality comes from the position. */
export function useIsFollowingLocation() {
  const isLocated = useAppStore(
    "location",
    (state) => state.municipalityCode !== null,
  );
  return useAppStore(
    "settings",
    (settings) => isLocated && settings.municipalityMode === "location",
  );
}
