import { getMunicipality } from "../municipalities.js";
import { foldText } from "../text.js";
import { decodeIntegerColumn } from "./columns.js";
import { sortRowsByAddress, sortRowsByDistance } from "./rowOrder.js";

const MIN_QUERY_LENGTH = 2;
// Each term is one bit of a mask.
const MAX_TERM_COUNT = 16;
const SEPARATOR = "|";

/** Folds `text` to plain words: "S:t Olofsgatan 24B" and "sankt olofsgatan 24 b" give the same. */
function foldAddress(text) {
  return foldText(text)
    .replace(/[^a-z0-9|: ]/g, " ")
    .replace(/:/g, "")
    .replace(/\bsankt\b/g, "st")
    .replace(/\d+/g, " $& ");
}

/** Returns each of `values` folded, with a space before every word. */
function foldDictionary(values) {
  // One call for all values, because each Unicode normalisation calls the OS on Hermes.
  const text = values
    .map((value) => value.replaceAll(SEPARATOR, " "))
    .join(`${SEPARATOR} `);
  return ` ${foldAddress(text)}`.split(SEPARATOR);
}

/** Returns the terms of `query`, or none if it is too short to search for. */
export function parseSearchTerms(query) {
  const text = foldAddress(query.replaceAll(SEPARATOR, " ")).trim();
  return text.length < MIN_QUERY_LENGTH
    ? []
    : text.split(/ +/).slice(0, MAX_TERM_COUNT);
}

/** Returns what searchShelters needs: the register's dictionaries folded, and their indices decoded. */
export function createSearchIndex({ streets, suffixes, municipalities }) {
  return {
    streetIndices: decodeIntegerColumn(streets.indices),
    suffixIndices: decodeIntegerColumn(suffixes.indices),
    municipalityIndices: decodeIntegerColumn(municipalities.indices),
    streets: foldDictionary(streets.dictionary),
    suffixes: foldDictionary(suffixes.dictionary),
    municipalities: foldDictionary(
      municipalities.dictionary.map(
        (code) => getMunicipality(code)?.name ?? "",
      ),
    ),
  };
}

/** Returns, for each of `texts`, a mask of the `terms` that begin one of its words. */
function getTermMasks(texts, terms) {
  const masks = new Uint16Array(texts.length);
  terms.forEach((term, termIndex) => {
    const wordPrefix = ` ${term}`;
    for (let index = 0; index < texts.length; index += 1) {
      if (texts[index].includes(wordPrefix)) masks[index] |= 1 << termIndex;
    }
  });
  return masks;
}

/** Returns the rows that match every term, as `localRows` in `municipalityCode` and `otherRows`. */
function findMatchingRows(register, searchIndex, terms, municipalityCode) {
  const streetMasks = getTermMasks(searchIndex.streets, terms);
  const suffixMasks = getTermMasks(searchIndex.suffixes, terms);
  const municipalityMasks = getTermMasks(searchIndex.municipalities, terms);
  const { streetIndices, suffixIndices, municipalityIndices } = searchIndex;
  const localIndex =
    register.municipalities.dictionary.indexOf(municipalityCode);
  const fullMask = 2 ** terms.length - 1;
  const localRows = [];
  const otherRows = [];

  for (let rowIndex = register.rowCount - 1; rowIndex >= 0; rowIndex -= 1) {
    const municipalityIndex = municipalityIndices[rowIndex];
    const mask =
      streetMasks[streetIndices[rowIndex]] |
      suffixMasks[suffixIndices[rowIndex]] |
      municipalityMasks[municipalityIndex];
    if (mask === fullMask)
      (municipalityIndex === localIndex ? localRows : otherRows).push(rowIndex);
  }
  return { localRows, otherRows };
}

/** Removes house numbers and the entrance letters that follow them. */
function removeHouseNumber(terms) {
  const isNumber = (term) => /^\d/.test(term ?? "");
  return terms.filter(
    (term, index) =>
      !isNumber(term) && !(term.length === 1 && isNumber(terms[index - 1])),
  );
}

/**
 * Finds the shelters whose address or municipality has a word that begins with each of `terms`.
 * Returns up to two groups `{ isLocal, isStreetOnly, rowIndices }`: first those in
 * `municipalityCode`, then the others. Each is sorted by distance from `position`, or else by address.
 *
 * Most homes have no shelter, so a group with `isStreetOnly` offers the rest of the street instead.
 */
export function searchShelters(
  register,
  searchIndex,
  { terms, municipalityCode, position },
) {
  if (terms.length === 0) return [];
  const findRows = (rowTerms) =>
    findMatchingRows(register, searchIndex, rowTerms, municipalityCode);
  const { localRows, otherRows } = findRows(terms);
  const local = { isLocal: true, isStreetOnly: false, rowIndices: localRows };
  const other = { isLocal: false, isStreetOnly: false, rowIndices: otherRows };

  const streetTerms = removeHouseNumber(terms);
  if (
    localRows.length === 0 &&
    streetTerms.length > 0 &&
    streetTerms.length < terms.length
  ) {
    const streetRows = findRows(streetTerms);
    Object.assign(local, {
      isStreetOnly: true,
      rowIndices: streetRows.localRows,
    });
    if (streetRows.localRows.length === 0 && otherRows.length === 0) {
      Object.assign(other, {
        isStreetOnly: true,
        rowIndices: streetRows.otherRows,
      });
    }
  }

  return [local, other]
    .filter(({ rowIndices }) => rowIndices.length > 0)
    .map((group) => ({
      ...group,
      rowIndices: position
        ? sortRowsByDistance(register, group.rowIndices, position)
        : sortRowsByAddress(register, group.rowIndices),
    }));
}
