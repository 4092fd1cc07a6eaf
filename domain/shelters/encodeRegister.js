import KDBush from "kdbush";
import {
  encodeDictionaryColumn,
  encodeFixedWidthColumn,
  encodeIntegerColumn,
} from "./columns.js";
import { COORDINATE_SCALE, FORMAT_VERSION, TREE_NODE_SIZE } from "./format.js";

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);

/** Splits "Storgatan 24 B" into the street "Storgatan" and the suffix " 24 B". */
function splitAddress(address) {
  const suffixStart = address.search(/ +\d|$/);
  return {
    street: address.slice(0, suffixStart),
    suffix: address.slice(suffixStart),
  };
}

function sortInTreeOrder(shelters) {
  // Sorting by id first makes the result independent of the order of the download.
  const sortedShelters = [...shelters].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  const tree = new KDBush(sortedShelters.length, TREE_NODE_SIZE, Int32Array);
  for (const { lat, lon } of sortedShelters) {
    tree.add(scaleCoordinate(lon), scaleCoordinate(lat));
  }
  return Array.from(tree.finish().ids, (index) => sortedShelters[index]);
}

/**
 * Returns the JSON of the `shelters` dataset. Each of `shelters` is
 * `{ id, address, municipalityCode, capacity, lat, lon, isRestricted }`, with a unique `id`.
 * `isRestricted` is null for all of them when the restrictions are unknown.
 */
export function encodeShelterRegister(shelters) {
  const rows = sortInTreeOrder(shelters);
  const addresses = rows.map((row) => splitAddress(row.address));
  return {
    version: FORMAT_VERSION,
    rowCount: rows.length,
    ids: encodeFixedWidthColumn(rows.map((row) => row.id)),
    coordinates: rows.flatMap((row) => [
      scaleCoordinate(row.lon),
      scaleCoordinate(row.lat),
    ]),
    capacities: encodeIntegerColumn(rows.map((row) => row.capacity)),
    streets: encodeDictionaryColumn(addresses.map(({ street }) => street)),
    suffixes: encodeDictionaryColumn(addresses.map(({ suffix }) => suffix)),
    municipalities: encodeDictionaryColumn(
      rows.map((row) => row.municipalityCode),
    ),
    restrictedRowIndices: rows.some((row) => row.isRestricted === null)
      ? null
      : rows.flatMap((row, rowIndex) => (row.isRestricted ? [rowIndex] : [])),
  };
}
