import { boundaries } from "~/location/boundaries";
import { clusterPoints } from "./clusters";
import { getItemPosition } from "./itemGeometry";
import { CLUSTER_SIZE, PIN_TYPE_BY_LAYER, PIN_TYPES } from "./pins";
import { isFeedItem } from "./pointSets";
import {
  addOverscan,
  createProjection,
  getViewportBbox,
  unprojectPoint,
} from "./viewport";

// A marker is `{ key, layer, count, lat, lon }`, with `cluster` if `count` is over 1, and
// otherwise with `member` and `type`, a key of PIN_TYPES.

// With the VMAs, the position, and the selection and its halo, this makes 200 native markers.
const MAX_POINT_MARKER_COUNT = 187;
const MAX_VMA_MARKER_COUNT = 10;
// At a higher zoom a pin would imply the site of the danger, which a VMA does not state.
const MAX_VMA_MARKER_ZOOM = 8;
const RADIUS_GROWTH = 1.3;
const MIN_SPACING_DP = CLUSTER_SIZE - 4;
const MAX_OFFSET_DP = 1.4 * MIN_SPACING_DP;
const DIRECTION_COUNT = 8;

// The candidate offsets of a covered marker, the shortest first.
const OFFSETS = [0.25, 0.5, 0.75, 1].flatMap((ratio) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = Math.PI * (1 + (2 * index) / DIRECTION_COUNT);
    const distance = ratio * MAX_OFFSET_DP;
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
  }),
);

/** The radius is larger at a low zoom, so that the warning areas under them stay visible. */
function getClusterRadius(zoom) {
  if (zoom >= 16) return 36;
  return zoom >= 8 ? 60 : 96;
}

function getPinType({ kind = "shelter", source }) {
  // A newer relay can send a kind that this version has no icon for.
  return kind in PIN_TYPES ? kind : PIN_TYPE_BY_LAYER[source];
}

/** Returns the marker of one FeedItem or Shelter, at its own position. */
export function createMemberMarker(member) {
  const type = getPinType(member);
  const [lon, lat] = isFeedItem(member)
    ? getItemPosition(member)
    : [member.lon, member.lat];
  const { layer } = PIN_TYPES[type];
  const key = `${type}:${member.id}`;
  return { key, layer, type, member, count: 1, lat, lon };
}

/** At a low zoom a municipality is smaller than a pin, so a local VMA gets a pin of its own. */
export function createVmaMarkers(items, zoom) {
  if (zoom >= MAX_VMA_MARKER_ZOOM) return [];
  return items
    .filter(
      ({ kind, areas }) => kind === "vma" && boundaries.getCenter(areas[0]),
    )
    .slice(0, MAX_VMA_MARKER_COUNT)
    .map((member) => ({
      key: `vma:${member.id}`,
      layer: "warnings",
      type: "vma",
      member,
      count: 1,
      ...boundaries.getCenter(member.areas[0]),
    }));
}

function createMarker(cluster) {
  const { pointSet, index, count, lat, lon } = cluster;
  if (count === 1) return createMemberMarker(pointSet.getMember(index));
  const { layer } = pointSet;
  return { key: `${layer}:${index}:${count}`, layer, cluster, count, lat, lon };
}

function clusterWithinLimit(pointSets, { bbox, zoom, radius }) {
  const clusters = pointSets.flatMap((pointSet) =>
    clusterPoints(pointSet, { bbox, zoom, radius }),
  );
  return clusters.length <= MAX_POINT_MARKER_COUNT
    ? clusters
    : clusterWithinLimit(pointSets, {
        bbox,
        zoom,
        radius: radius * RADIUS_GROWTH,
      });
}

// The police give only a municipality's or a county's centre.
export function hasExactPosition({ count, layer }) {
  return count === 1 && layer !== "police";
}

function isWithinDistance(first, second, distance) {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY < distance * distance;
}

function findFreePoint(point, occupiedPoints) {
  const neighbors = occupiedPoints.filter((other) =>
    isWithinDistance(point, other, MIN_SPACING_DP + MAX_OFFSET_DP),
  );
  const isFree = (candidate) =>
    !neighbors.some((other) =>
      isWithinDistance(candidate, other, MIN_SPACING_DP),
    );
  if (isFree(point)) return point;
  return (
    OFFSETS.map(({ x, y }) => ({ x: point.x + x, y: point.y + y })).find(
      isFree,
    ) ?? point
  );
}

/** Every layer is densest in a town centre, so overlapping markers without an exact position are offset. */
function separateMarkers(markers, fixedPositions, viewport) {
  const project = createProjection(viewport);
  const exactMarkers = markers.filter(hasExactPosition);
  const occupiedPoints = [...fixedPositions, ...exactMarkers].map(
    ({ lon, lat }) => project(lon, lat),
  );
  const movedMarkers = markers
    .filter((marker) => !hasExactPosition(marker))
    .map((marker) => {
      const point = project(marker.lon, marker.lat);
      const freePoint = findFreePoint(point, occupiedPoints);
      occupiedPoints.push(freePoint);
      return freePoint === point
        ? marker
        : { ...marker, ...unprojectPoint(viewport, freePoint) };
    });
  return [...movedMarkers, ...exactMarkers];
}

/** Returns the markers of `pointSets` in and around `viewport`, clear of `fixedPositions`. */
export function createMarkers({ pointSets, viewport, fixedPositions }) {
  const zoom = Math.floor(viewport.zoom);
  const clusters = clusterWithinLimit(pointSets, {
    bbox: getViewportBbox(addOverscan(viewport)),
    zoom,
    radius: getClusterRadius(zoom),
  });
  return separateMarkers(clusters.map(createMarker), fixedPositions, viewport);
}
