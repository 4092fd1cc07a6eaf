import { compareByLevel } from "@vardkase/domain/feedItem.js";
import { getItemShapes } from "./itemGeometry";
import { getMunicipalityShapes, HAS_OFFICIAL_BORDERS } from "./land";
import { createMarkers, createVmaMarkers, hasExactPosition } from "./markers";
import { getDetailLevel, selectShapes } from "./shapes";
import { addOverscan, getViewportBbox } from "./viewport";

const MIN_CLOSE_UP_ZOOM = 11.5;

function createShading(fireRiskIndexes, bbox, detailLevel) {
  if (fireRiskIndexes === null) return [];
  return getMunicipalityShapes(bbox, detailLevel).flatMap(({ code, shapes }) =>
    selectShapes(shapes, bbox).map((shape) => ({
      shape,
      riskIndex: fireRiskIndexes[code],
    })),
  );
}

function createAreas(areaItems, bbox, detailLevel) {
  return [...areaItems]
    .sort((first, second) => compareByLevel(second, first))
    .map((item) => ({
      item,
      shapes: selectShapes(getItemShapes(item, detailLevel), bbox),
      isApproximate: item.geometry === null && !HAS_OFFICIAL_BORDERS,
    }))
    .filter(({ shapes }) => shapes.length > 0);
}

/**
 * Returns what a renderer draws in and around `viewport`, from the bottom up:
 *
 * - `shading`: `{ shape, riskIndex }[]`, empty unless `fireRiskIndexes` is given.
 * - `areas`: `{ item, shapes, isApproximate }[]` for `areaItems`, the highest level last.
 * - `position`: the user's, or null.
 * - `markers`: the pins and clusters of `pointSets`; see markers.js.
 * - `selectedMarker`: drawn on its own even where it is part of a cluster, or null.
 *
 * `isCloseUp` tells a renderer to fade the fills.
 */
export function createOverlays({
  viewport,
  fireRiskIndexes = null,
  areaItems = [],
  pointSets = [],
  position = null,
  selectedMarker = null,
}) {
  const bbox = getViewportBbox(addOverscan(viewport));
  const detailLevel = getDetailLevel(viewport.zoom);
  const vmaMarkers = createVmaMarkers(areaItems, viewport.zoom);
  const fixedPositions = [
    position,
    selectedMarker && hasExactPosition(selectedMarker) && selectedMarker,
    ...vmaMarkers,
  ].filter(Boolean);
  const markers = [
    ...createMarkers({ pointSets, viewport, fixedPositions }),
    ...vmaMarkers,
  ];
  const isSelected = ({ key }) => key === selectedMarker?.key;

  return {
    shading: createShading(fireRiskIndexes, bbox, detailLevel),
    areas: createAreas(areaItems, bbox, detailLevel),
    position,
    markers: markers.filter((marker) => !isSelected(marker)),
    selectedMarker: markers.find(isSelected) ?? selectedMarker,
    isCloseUp: viewport.zoom >= MIN_CLOSE_UP_ZOOM,
  };
}
