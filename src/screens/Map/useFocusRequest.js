import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { getLayerName } from "~/map/layers";
import { getMunicipalityTarget } from "./useViewport";

const SHELTER_ZOOM = 17;
const TOWN_ZOOM = 12;

function resolveFocus(focus) {
  const { incidentId, datasetName, frame, shelterId, lat, lon } = focus;
  if (incidentId) {
    const layer = getLayerName(datasetName);
    return { layer, selection: { datasetName, incidentId }, target: frame };
  }
  if (shelterId) {
    const target = { lat, lon, zoom: SHELTER_ZOOM };
    return { layer: "shelters", selection: { shelterId }, target };
  }
  const target = getMunicipalityTarget(focus.municipalityCode, TOWN_ZOOM);
  return { layer: focus.layer, selection: {}, target };
}

/** Carries out the route's `focus` parameter once. docs/map.md lists its three forms. */
export function useFocusRequest({ setLayer, setSelection, moveTo }) {
  const focus = useRoute().params?.focus;

  useEffect(() => {
    if (!focus) return;
    const { layer, selection, target } = resolveFocus(focus);
    if (layer) setLayer(layer, true);
    setSelection(selection);
    moveTo(target);
  }, [focus, setLayer, setSelection, moveTo]);
}
