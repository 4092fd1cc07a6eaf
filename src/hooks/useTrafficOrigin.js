import { useMemo } from "react";
import { boundaries } from "~/location/boundaries";
import { useActiveMunicipality } from "./useActiveMunicipality";
import { useAppStore } from "./useAppStore";

/**
 * Returns where traffic distances are measured from, as `{ lat, lon, municipalityCode, isPosition }`:
 * the position if it is in the active municipality, else that municipality's centre, else null.
 */
export function useTrafficOrigin() {
  const municipalityCode = useActiveMunicipality()?.code ?? null;
  const position = useAppStore("location", (location) =>
    location.municipalityCode === municipalityCode ? location.position : null,
  );

  return useMemo(() => {
    if (municipalityCode === null) return null;
    const { lat, lon } = position ?? boundaries.getCenter(municipalityCode);
    return { lat, lon, municipalityCode, isPosition: position !== null };
  }, [municipalityCode, position]);
}
