import { getShelter } from "@vardkase/domain/shelters/register.js";
import { getItemPosition, isPointItem } from "./itemGeometry";

// A point set is the pins of one layer: `{ layer, coords, getMember(index) }`, where `coords` is
// `[lon, lat, lon, lat, ...]`. A member is a FeedItem or a Shelter.

export function isFeedItem(member) {
  return "kind" in member;
}

export function createItemPointSet(layer, items) {
  const pointItems = items.filter(isPointItem);
  const coords = new Float64Array(2 * pointItems.length);
  pointItems.forEach((item, index) => {
    const position = getItemPosition(item);
    coords[2 * index] = position[0];
    coords[2 * index + 1] = position[1];
  });
  return { layer, coords, getMember: (index) => pointItems[index] };
}

export function createShelterPointSet(register) {
  return {
    layer: "shelters",
    coords: register.tree.coords,
    getMember: (index) => getShelter(register, index),
  };
}

/** Returns the index of each point for which `isMatch(lon, lat)` is true. */
export function findPointIndexes({ coords }, isMatch) {
  const indexes = [];
  for (let offset = 0; offset < coords.length; offset += 2) {
    if (isMatch(coords[offset], coords[offset + 1])) indexes.push(offset / 2);
  }
  return indexes;
}
