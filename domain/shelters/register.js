import KDBush from "kdbush";
import {
  BOUNDS,
  COORDINATE_SCALE,
  FORMAT_VERSION,
  TREE_NODE_SIZE,
} from "./format.js";

function assertValid(isValid, fieldName) {
  if (!isValid)
    throw new Error(`Shelter register has an invalid "${fieldName}"`);
}

const hasLength = (value, length) =>
  Array.isArray(value) && value.length === length;

// These loops run over every row without a JIT, so they make no function call for each row.

function areStrings(values) {
  for (let index = values.length - 1; index >= 0; index -= 1) {
    if (typeof values[index] !== "string") return false;
  }
  return true;
}

function areIntegersBelow(values, limit) {
  for (let index = values.length - 1; index >= 0; index -= 1) {
    const value = values[index];
    if (value !== value >>> 0 || value >= limit) return false;
  }
  return true;
}

function isDictionaryColumn(column, rowCount) {
  return (
    Array.isArray(column?.dictionary) &&
    areStrings(column.dictionary) &&
    hasLength(column.indices, rowCount) &&
    areIntegersBelow(column.indices, column.dictionary.length)
  );
}

/** The rows are stored in the tree's own order, so the tree is filled and never sorted. */
function loadTree(coordinates, rowCount) {
  assertValid(hasLength(coordinates, 2 * rowCount), "coordinates");
  const { data, ids, coords } = new KDBush(rowCount, TREE_NODE_SIZE);
  const { west, south, east, north } = BOUNDS;
  const scale = COORDINATE_SCALE;
  for (
    let rowIndex = 0, offset = 0;
    rowIndex < rowCount;
    rowIndex += 1, offset += 2
  ) {
    const lon = coordinates[offset] / scale;
    const lat = coordinates[offset + 1] / scale;
    if (!(lon >= west && lon <= east && lat >= south && lat <= north)) {
      throw new Error(
        `Shelter register row ${rowIndex} is outside Sweden: lat ${lat}, lon ${lon}`,
      );
    }
    ids[rowIndex] = rowIndex;
    coords[offset] = lon;
    coords[offset + 1] = lat;
  }
  return KDBush.from(data);
}

/**
 * Returns the register that `json` encodes, or throws unless all of it is valid.
 *
 * A shelter is a row index from 0 to `rowCount - 1`. `tree` is a KDBush of [lon, lat] whose
 * ids are row indices, and `tree.coords` holds the rows' coordinates in row order.
 */
export function parseShelterRegister(json) {
  assertValid(json?.version === FORMAT_VERSION, "version");
  const {
    ids,
    capacities,
    streets,
    suffixes,
    municipalities,
    restrictedRowIndices,
  } = json;
  assertValid(Array.isArray(ids) && ids.length > 0 && areStrings(ids), "ids");
  const rowCount = ids.length;
  assertValid(
    hasLength(capacities, rowCount) && areIntegersBelow(capacities, Infinity),
    "capacities",
  );
  assertValid(isDictionaryColumn(streets, rowCount), "streets");
  assertValid(isDictionaryColumn(suffixes, rowCount), "suffixes");
  assertValid(isDictionaryColumn(municipalities, rowCount), "municipalities");
  assertValid(
    restrictedRowIndices === null ||
      (Array.isArray(restrictedRowIndices) &&
        areIntegersBelow(restrictedRowIndices, rowCount)),
    "restrictedRowIndices",
  );

  return {
    rowCount,
    tree: loadTree(json.coordinates, rowCount),
    ids,
    capacities,
    streets,
    suffixes,
    municipalities,
    restrictedRowIndices: restrictedRowIndices && new Set(restrictedRowIndices),
  };
}

const getDictionaryValue = ({ dictionary, indices }, rowIndex) =>
  dictionary[indices[rowIndex]];

export function getShelterPosition({ tree: { coords } }, rowIndex) {
  return { lat: coords[2 * rowIndex + 1], lon: coords[2 * rowIndex] };
}

/** Returns the Shelter in the row `rowIndex`. `isRestricted` is null when that is unknown. */
export function getShelter(register, rowIndex) {
  return {
    id: register.ids[rowIndex],
    address:
      getDictionaryValue(register.streets, rowIndex) +
      getDictionaryValue(register.suffixes, rowIndex),
    municipalityCode: getDictionaryValue(register.municipalities, rowIndex),
    capacity: register.capacities[rowIndex],
    ...getShelterPosition(register, rowIndex),
    isRestricted: register.restrictedRowIndices?.has(rowIndex) ?? null,
  };
}

/** Returns the Shelter with the shelter number `id`, or null. */
export function findShelterById(register, id) {
  const rowIndex = register.ids.indexOf(id);
  return rowIndex === -1 ? null : getShelter(register, rowIndex);
}
