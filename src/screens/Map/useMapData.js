import { findShelterById } from "@vardkase/domain/shelters/register.js";
import { useMemo } from "react";
import { useDatasetItems } from "~/hooks/useDataset";
import { useFireRiskIndexes } from "~/hooks/useFireRiskIndexes";
import { useNow } from "~/hooks/useNow";
import { useShelterRegister } from "~/hooks/useShelterRegister";
import { isPointItem } from "~/map/itemGeometry";
import { isOngoing } from "~/map/layers";
import { createMemberMarker } from "~/map/markers";
import { createItemPointSet, createShelterPointSet } from "~/map/pointSets";

function useOngoingItems(datasetName) {
  const items = useDatasetItems(datasetName);
  const now = useNow();
  return useMemo(
    () => items.filter((item) => isOngoing(item, now)),
    [items, now],
  );
}

function useItemPointSet(layer) {
  const items = useOngoingItems(layer);
  return useMemo(() => createItemPointSet(layer, items), [layer, items]);
}

/** Returns the current revision of the selected item, or null once it has ended or expired. */
function useSelectedItem({ datasetName = "vma", incidentId }) {
  return (
    useDatasetItems(datasetName).find(
      (item) => item.incidentId === incidentId && item.endedAt === null,
    ) ?? null
  );
}

/**
 * Returns the input of createOverlays for the layers that are on, and `selectedMember`: the FeedItem
 * or Shelter that `selection` (`{ datasetName, incidentId }`, `{ shelterId }` or `{}`) refers to.
 */
export function useMapData(layers, selection) {
  const vmas = useOngoingItems("vma");
  const weatherWarnings = useOngoingItems("weather");
  const traffic = useItemPointSet("traffic");
  const police = useItemPointSet("police");
  const fireRiskIndexes = useFireRiskIndexes();
  const register = useShelterRegister({ isEnabled: layers.shelters });
  const shelters = useMemo(
    () => register && createShelterPointSet(register),
    [register],
  );
  const { shelterId } = selection;
  const item = useSelectedItem(selection);
  const shelter = useMemo(
    () => (register && shelterId ? findShelterById(register, shelterId) : null),
    [register, shelterId],
  );

  return useMemo(() => {
    const warnings = layers.warnings ? [...vmas, ...weatherWarnings] : [];
    const pinMember = item && isPointItem(item) ? item : shelter;
    return {
      fireRiskIndexes: layers.fireRisk ? fireRiskIndexes : null,
      areaItems: item ? [...new Set([...warnings, item])] : warnings,
      pointSets: [police, traffic, shelters].filter(
        (pointSet) => pointSet && layers[pointSet.layer],
      ),
      selectedMarker: pinMember && createMemberMarker(pinMember),
      selectedMember: item ?? shelter,
    };
  }, [
    layers,
    vmas,
    weatherWarnings,
    traffic,
    police,
    shelters,
    fireRiskIndexes,
    item,
    shelter,
  ]);
}
