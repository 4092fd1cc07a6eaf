import { bbox as computeBbox } from "@turf/bbox";
import { coordAll } from "@turf/meta";
import { getRoadGeometry } from "@vardkase/domain/roadSection.js";
import { mergeMunicipalities } from "./land";
import {
  COUNTY_DETAIL_LEVEL,
  createShapes,
  getShapesBbox,
  LOCAL_DETAIL_LEVEL,
  simplifyShape,
} from "./shapes";

const POINT_SOURCES = ["traffic", "police"];
const shapeLevelsByItem = new WeakMap();

/** Returns whether `item` is drawn as a pin. Any other is drawn as an area. */
export function isPointItem(item) {
  return POINT_SOURCES.includes(item.source) && item.geometry !== null;
}

/** Returns `[lon, lat]` of a point item's pin. */
export function getItemPosition({ geometry }) {
  return geometry.type === "Point"
    ? geometry.coordinates
    : coordAll(geometry)[0];
}

function createItemShapes(item, detailLevel) {
  if (item.geometry === null) {
    return mergeMunicipalities(
      detailLevel,
      item.isNationwide ? undefined : item.areas,
    );
  }
  return detailLevel === LOCAL_DETAIL_LEVEL
    ? createShapes(getRoadGeometry(item))
    : getItemShapes(item, LOCAL_DETAIL_LEVEL).map((shape) =>
        simplifyShape(shape, detailLevel),
      );
}

/** Returns the item's own area or road section as shapes or, if it has no geometry, its municipalities. */
export function getItemShapes(item, detailLevel) {
  if (!shapeLevelsByItem.has(item)) shapeLevelsByItem.set(item, []);
  const shapeLevels = shapeLevelsByItem.get(item);
  shapeLevels[detailLevel] ??= createItemShapes(item, detailLevel);
  return shapeLevels[detailLevel];
}

/** Returns `{ bbox, maxZoom }` that frames `item`, or null if the map draws nothing for it. */
export function getItemFrame(item) {
  // A police event's position is only approximate, so a close frame would mislead.
  const maxZoom = item.source === "traffic" ? 13 : 10;
  if (item.geometry !== null)
    return { bbox: computeBbox(getRoadGeometry(item)), maxZoom };
  const shapes = getItemShapes(item, COUNTY_DETAIL_LEVEL);
  return shapes.length > 0 ? { bbox: getShapesBbox(shapes), maxZoom } : null;
}
