import { findRowsWithValue, getInteger } from "./columns.js";
import { getDistanceMeters } from "./nearest.js";
import { getShelterPosition } from "./register.js";

/**
 * Sorts by `getRank(rowIndex)`, a non-negative integer. Rank and row index are combined into one
 * number, so that the engine's numeric sort runs without calling a comparator.
 */
function sortByRank({ rowCount }, rowIndices, getRank) {
  const keys = new Float64Array(
    rowIndices.map((rowIndex) => getRank(rowIndex) * rowCount + rowIndex),
  );
  return Array.from(keys.sort(), (key) => key % rowCount);
}

/** Returns `rowIndices` in Swedish order of street and house number, missing addresses last. */
export function sortRowsByAddress(register, rowIndices) {
  const { streets, suffixes } = register;
  // The dictionaries are sorted, so their indices are ranks.
  return sortByRank(register, rowIndices, (rowIndex) => {
    const streetIndex = getInteger(streets.indices, rowIndex);
    const streetRank =
      streets.dictionary[streetIndex] === ""
        ? streets.dictionary.length
        : streetIndex;
    return (
      streetRank * suffixes.dictionary.length +
      getInteger(suffixes.indices, rowIndex)
    );
  });
}

/** Returns `rowIndices` with the nearest to `position` first. */
export function sortRowsByDistance(register, rowIndices, position) {
  return sortByRank(register, rowIndices, (rowIndex) =>
    Math.round(
      getDistanceMeters(position, getShelterPosition(register, rowIndex)),
    ),
  );
}

/** Returns the row indices of the shelters in a municipality, by address. */
export function listMunicipalityRows(register, municipalityCode) {
  return sortRowsByAddress(
    register,
    findRowsWithValue(register.municipalities, municipalityCode),
  );
}
