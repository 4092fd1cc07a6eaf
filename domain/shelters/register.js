import KDBush from "kdbush";
import {
  findFixedWidthRow,
  getDictionaryValue,
  getFixedWidthValue,
  getInteger,
  isDictionaryColumn,
  isFixedWidthColumn,
  isIntegerColumn,
} from "./columns.js";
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

/** The rows are stored in the tree's own order, so the tree is filled and never sorted. */
function loadTree(coordinates, rowCount) {
  assertValid(
    Array.isArray(coordinates) && coordinates.length === 2 * rowCount,
    "coordinates",
  );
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
    rowCount,
    ids,
    capacities,
    streets,
    suffixes,
    municipalities,
    restrictedRowIndices,
  } = json;
  assertValid(Number.isInteger(rowCount) && rowCount > 0, "rowCount");
  assertValid(isFixedWidthColumn(ids, rowCount), "ids");
  assertValid(isIntegerColumn(capacities, rowCount), "capacities");
  assertValid(isDictionaryColumn(streets, rowCount), "streets");
  assertValid(isDictionaryColumn(suffixes, rowCount), "suffixes");
  assertValid(isDictionaryColumn(municipalities, rowCount), "municipalities");
  assertValid(
    restrictedRowIndices === null ||
      (Array.isArray(restrictedRowIndices) &&
        restrictedRowIndices.every(
          (rowIndex) =>
            Number.isInteger(rowIndex) && rowIndex >= 0 && rowIndex < rowCount,
        )),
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

/** Returns the shelter number in the row `rowIndex` of a register or of its JSON. */
export function getShelterId({ ids }, rowIndex) {
  return getFixedWidthValue(ids, rowIndex);
}

export function getShelterPosition({ tree: { coords } }, rowIndex) {
  return { lat: coords[2 * rowIndex + 1], lon: coords[2 * rowIndex] };
}

/** Returns the Shelter in the row `rowIndex`. `isRestricted` is null when that is unknown. */
export function getShelter(register, rowIndex) {
  return {
    id: getShelterId(register, rowIndex),
    address:
      getDictionaryValue(register.streets, rowIndex) +
      getDictionaryValue(register.suffixes, rowIndex),
    municipalityCode: getDictionaryValue(register.municipalities, rowIndex),
    capacity: getInteger(register.capacities, rowIndex),
    ...getShelterPosition(register, rowIndex),
    isRestricted: register.restrictedRowIndices?.has(rowIndex) ?? null,
  };
}

/** Returns the Shelter with the shelter number `id`, or null. */
export function findShelterById(register, id) {
  const rowIndex = findFixedWidthRow(register.ids, id);
  return rowIndex === -1 ? null : getShelter(register, rowIndex);
}
