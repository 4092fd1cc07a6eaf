import { compareByLevel } from "@vardkase/domain/feedItem.js";
import { getDistanceMeters } from "@vardkase/domain/shelters/nearest.js";
import { boundaries } from "~/location/boundaries";
import { getMunicipalityShapes } from "./land";
import { findPointIndexes } from "./pointSets";
import { doesShapeIntersect, getDetailLevel } from "./shapes";
import { getViewportBbox, isInBbox } from "./viewport";

// The whole register can be in view, and reading it into objects would block for a second.
const MAX_LISTED_SHELTER_COUNT = 2000;

function sortByDistance(points, center) {
  return points
    .map((point) => ({ point, distance: getDistanceMeters(center, point) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ point }) => point);
}

/**
 * Returns `{ count, members }` for the points in `viewport`: items newest first, and shelters from
 * the centre outwards. `members` is empty if the shelters are too many to list.
 */
export function listMembersInView(pointSet, viewport) {
  const bbox = getViewportBbox(viewport);
  const indexes = findPointIndexes(pointSet, (lon, lat) =>
    isInBbox(lon, lat, bbox),
  );
  const count = indexes.length;
  if (pointSet.layer !== "shelters")
    return {
      count,
      members: indexes.map(pointSet.getMember).sort(compareByLevel),
    };
  if (count > MAX_LISTED_SHELTER_COUNT) return { count, members: [] };
  return {
    count,
    members: sortByDistance(indexes.map(pointSet.getMember), viewport),
  };
}

/** Returns the codes of the municipalities with land in `viewport`, from the centre outwards. */
export function listMunicipalitiesInView(viewport) {
  const bbox = getViewportBbox(viewport);
  const centers = getMunicipalityShapes(bbox, getDetailLevel(viewport.zoom))
    .filter(({ shapes }) =>
      shapes.some((shape) => doesShapeIntersect(shape, bbox)),
    )
    .map(({ code }) => ({ code, ...boundaries.getCenter(code) }));
  return sortByDistance(centers, viewport).map(({ code }) => code);
}
