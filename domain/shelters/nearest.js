import { bearing } from "@turf/bearing";
import { around, distance } from "geokdbush";
import { getInteger } from "./columns.js";
import { getShelterId, getShelterPosition } from "./register.js";

const NEAREST_SHELTER_COUNT = 50;

// Up to five real shelters share a point, so one query nearly always passes a tie at the cut-off.
const EXTRA_CANDIDATE_COUNT = 8;

const COMPASS_DIRECTIONS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"];

/** Returns the great-circle distance between two `{ lat, lon }`, in metres. */
export function getDistanceMeters(origin, destination) {
  return (
    distance(origin.lon, origin.lat, destination.lon, destination.lat) * 1000
  );
}

/** Returns which of COMPASS_DIRECTIONS leads from `origin` to `destination`. */
export function getCompassDirection(origin, destination) {
  const degrees = bearing(
    [origin.lon, origin.lat],
    [destination.lon, destination.lat],
  );
  return COMPASS_DIRECTIONS.at(Math.round(degrees / 45));
}

/** Returns the nearest `count` rows and every further row as near as the last of them. */
function findCandidates(register, position, count) {
  for (let limit = count + EXTRA_CANDIDATE_COUNT; ; limit *= 2) {
    const candidates = around(
      register.tree,
      position.lon,
      position.lat,
      limit,
    ).map((rowIndex) => ({
      rowIndex,
      meters: getDistanceMeters(
        position,
        getShelterPosition(register, rowIndex),
      ),
    }));
    if (
      candidates.length < limit ||
      candidates[limit - 1].meters > candidates[count - 1].meters
    ) {
      return candidates;
    }
  }
}

/** Returns the row indices of the `count` shelters nearest `position`; ties go by capacity descending, then id. */
export function findNearestRows(
  register,
  position,
  count = NEAREST_SHELTER_COUNT,
) {
  const { capacities } = register;
  return findCandidates(register, position, count)
    .sort(
      (first, second) =>
        first.meters - second.meters ||
        getInteger(capacities, second.rowIndex) -
          getInteger(capacities, first.rowIndex) ||
        (getShelterId(register, first.rowIndex) <
        getShelterId(register, second.rowIndex)
          ? -1
          : 1),
    )
    .slice(0, count)
    .map(({ rowIndex }) => rowIndex);
}
