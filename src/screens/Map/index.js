import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import HeaderActions from "~/components/HeaderActions";
import IconButton from "~/components/IconButton";
import Screen from "~/components/Screen";
import SheetModal from "~/components/SheetModal";
import FireRiskSheet from "~/containers/FireRiskSheet";
import MapCredit from "~/containers/Map/MapCredit";
import { getItemDatasetName } from "~/lib/itemPresentation";
import {
  expandCluster,
  findAreaItemsAt,
  findAreaItemsInView,
} from "~/map/hitTest";
import { isPointItem } from "~/map/itemGeometry";
import { findLandMunicipalityCode } from "~/map/land";
import { createOverlays } from "~/map/overlays";
import { isFeedItem } from "~/map/pointSets";
import BottomBar from "./BottomBar";
import LayerChips from "./LayerChips";
import LegendSheet from "./LegendSheet";
import MapFrame from "./MapFrame";
import MapStatus from "./MapStatus";
import MemberListSheet from "./MemberListSheet";
import MemberSheet from "./MemberSheet";
import ViewListSheet from "./ViewListSheet";
import { useFocusRequest } from "./useFocusRequest";
import { useLayers } from "./useLayers";
import { useMapData } from "./useMapData";
import { useRenderer } from "./useRenderer";
import { useViewport } from "./useViewport";
import { useVisiblePosition } from "./useVisiblePosition";

const NO_SELECTION = {};

function createSelection(member) {
  return isFeedItem(member)
    ? { datasetName: getItemDatasetName(member), incidentId: member.incidentId }
    : { shelterId: member.id };
}

export default function MapScreen() {
  const { t } = useTranslation();
  const { Renderer, rendererProps, isSimplified, retryLoad } = useRenderer();
  const { viewport, moveTo, handleLayout } = useViewport();
  const { layers, setLayer } = useLayers();
  const [selection, setSelection] = useState(NO_SELECTION);
  const [sheet, setSheet] = useState(null);
  const position = useVisiblePosition();
  const data = useMapData(layers, selection);
  useFocusRequest({ setLayer, setSelection, moveTo });

  const overlays = useMemo(
    () => createOverlays({ ...data, viewport, position }),
    [data, viewport, position],
  );
  const areaItemsInView = useMemo(
    () =>
      findAreaItemsInView(overlays.areas, viewport).filter(
        (item) => !isPointItem(item),
      ),
    [overlays, viewport],
  );
  const closeSheet = () => setSheet(null);

  function openMember(member) {
    setSelection(createSelection(member));
    setSheet({ type: "member" });
  }

  function openFireRisk(municipalityCode) {
    setSheet({ type: "fireRisk", municipalityCode });
  }

  function openAreas(items) {
    if (items.length === 1) openMember(items[0]);
    if (items.length > 1) setSheet({ type: "areas", items });
  }

  function handleMapPress(point) {
    setSelection(NO_SELECTION);
    if (layers.fireRisk) openFireRisk(findLandMunicipalityCode(point));
    else openAreas(findAreaItemsAt(overlays.areas, point, viewport.zoom));
  }

  function handleMarkerPress({ member, cluster }) {
    if (member) return openMember(member);
    const { camera, members } = expandCluster(cluster, viewport);
    return camera ? moveTo(camera) : setSheet({ type: "cluster", members });
  }

  function toggleLayer(name) {
    setSelection(NO_SELECTION);
    setLayer(name, !layers[name]);
  }

  const sheetProps = { position, onDismiss: closeSheet };
  const listProps = { ...sheetProps, onSelectShelter: openMember };
  const sheetRenderers = {
    member: () =>
      data.selectedMember && (
        <MemberSheet member={data.selectedMember} {...sheetProps} />
      ),
    areas: ({ items }) => {
      const members = areaItemsInView.filter(({ incidentId }) =>
        items.some((item) => item.incidentId === incidentId),
      );
      return (
        members.length > 0 && (
          <MemberListSheet
            title={t("map.areasTitle")}
            members={members}
            {...listProps}
          />
        )
      );
    },
    cluster: ({ members }) => (
      <MemberListSheet
        title={t("map.clusterTitle", { count: members.length })}
        members={members}
        {...listProps}
      />
    ),
    list: () => (
      <ViewListSheet
        viewport={viewport}
        layers={layers}
        data={data}
        areaItems={areaItemsInView}
        onSelectMunicipality={openFireRisk}
        {...listProps}
      />
    ),
    fireRisk: ({ municipalityCode }) => (
      <FireRiskSheet
        municipalityCode={municipalityCode}
        onDismiss={closeSheet}
      />
    ),
    legend: () => (
      <LegendSheet
        isSimplified={isSimplified}
        onRetry={retryLoad}
        onDismiss={closeSheet}
      />
    ),
  };
  const sheetElement = sheet && sheetRenderers[sheet.type](sheet);
  // The sheet's items have ended. It must not reopen at the next selection.
  if (sheet && !sheetElement) closeSheet();

  const actions = (
    <HeaderActions>
      <IconButton
        icon="format-list-bulleted"
        label={t("map.list.open")}
        color="onHeader"
        onPress={() => setSheet({ type: "list" })}
      />
      <IconButton
        icon="information-outline"
        label={t("map.legend.title")}
        color="onHeader"
        onPress={() => setSheet({ type: "legend" })}
      />
    </HeaderActions>
  );

  return (
    <Screen title={t("common.tab.Map")} actions={actions} testID="map-screen">
      <View style={styles.map} onLayout={handleLayout}>
        <MapFrame>
          <Renderer
            {...rendererProps}
            viewport={viewport}
            overlays={overlays}
            onCameraChange={moveTo}
            onMapPress={handleMapPress}
            onMarkerPress={handleMarkerPress}
          />
        </MapFrame>
        <View style={styles.controls}>
          <LayerChips layers={layers} onToggle={toggleLayer} />
          <MapStatus
            layers={layers}
            areaItems={areaItemsInView}
            onOpenAreas={openAreas}
          />
          <BottomBar
            viewport={viewport}
            fireRiskIndexes={data.fireRiskIndexes}
            isSimplified={isSimplified}
            onMove={moveTo}
            onOpenLegend={() => setSheet({ type: "legend" })}
          />
        </View>
        {(isSimplified || layers.fireRisk) && <MapCredit />}
      </View>

      {sheetElement && (
        <SheetModal onDismiss={closeSheet}>{sheetElement}</SheetModal>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
