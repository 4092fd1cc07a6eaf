import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useState } from "react";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { usePrecisePosition } from "~/hooks/usePrecisePosition";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Returns what the lists start from: `position`, which is null when there is none in Sweden or the
 * user has picked a municipality, and `municipality`, which is null until one is known.
 */
export function useShelterOrigin() {
  const { location } = useRuntime();
  const lastPosition = usePrecisePosition();
  const locatedCode = useAppStore(
    "location",
    (state) => state.municipalityCode,
  );
  const updateSettings = useAppStore("settings", (settings) => settings.update);
  const activeMunicipality = useActiveMunicipality();
  const [selectedCode, setSelectedCode] = useState(null);

  // Browsing another municipality's shelters must not move the user's warnings there.
  function selectMunicipality(code) {
    setSelectedCode(code);
    if (activeMunicipality === null)
      updateSettings({ fixedMunicipalityCode: code });
  }

  /** Resolves to the location store's new status. */
  async function followPosition() {
    const status = await location.locate({ shouldPrompt: true });
    if (status === "found") setSelectedCode(null);
    return status;
  }

  return {
    position:
      selectedCode === null && locatedCode !== null ? lastPosition : null,
    municipality:
      getMunicipality(selectedCode ?? locatedCode) ?? activeMunicipality,
    selectMunicipality,
    followPosition,
  };
}
