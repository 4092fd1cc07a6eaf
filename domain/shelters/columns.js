// A column holds one value for each row in a single string. Without a JIT, that is parsed and
// validated many times faster than a JSON array, and a value is decoded only when it is read.

// An integer is one character, from "0" up to the last code point before the surrogates.
const FIRST_CHAR_CODE = 0x30;
export const MAX_COLUMN_INTEGER = 0xd7ff - FIRST_CHAR_CODE;

const encodeInteger = (value) => String.fromCharCode(FIRST_CHAR_CODE + value);

export function encodeIntegerColumn(values) {
  const invalidValue = values.find(
    (value) =>
      !Number.isInteger(value) || value < 0 || value > MAX_COLUMN_INTEGER,
  );
  if (invalidValue !== undefined) {
    throw new RangeError(
      `Column value ${invalidValue} is not an integer from 0 to ${MAX_COLUMN_INTEGER}`,
    );
  }
  return values.map(encodeInteger).join("");
}

export function isIntegerColumn(
  column,
  rowCount,
  maxValue = MAX_COLUMN_INTEGER,
) {
  const lastCharCode = (
    FIRST_CHAR_CODE + Math.min(maxValue, MAX_COLUMN_INTEGER)
  )
    .toString(16)
    .padStart(4, "0");
  return (
    typeof column === "string" &&
    column.length === rowCount &&
    !new RegExp(`[^0-\\u${lastCharCode}]`).test(column)
  );
}

export function getInteger(column, rowIndex) {
  return column.charCodeAt(rowIndex) - FIRST_CHAR_CODE;
}

export function decodeIntegerColumn(column) {
  const values = new Uint16Array(column.length);
  for (let rowIndex = 0; rowIndex < column.length; rowIndex += 1) {
    values[rowIndex] = column.charCodeAt(rowIndex) - FIRST_CHAR_CODE;
  }
  return values;
}

/** Returns the distinct strings in `values` in Swedish order, and an integer column of their indices. */
export function encodeDictionaryColumn(values) {
  const { compare } = new Intl.Collator("sv", { numeric: true });
  const dictionary = [...new Set(values)].sort(compare);
  const indexByValue = new Map(
    dictionary.map((value, index) => [value, index]),
  );
  return {
    dictionary,
    indices: encodeIntegerColumn(
      values.map((value) => indexByValue.get(value)),
    ),
  };
}

export function isDictionaryColumn(column, rowCount) {
  return (
    Array.isArray(column?.dictionary) &&
    column.dictionary.length > 0 &&
    column.dictionary.every((value) => typeof value === "string") &&
    isIntegerColumn(column.indices, rowCount, column.dictionary.length - 1)
  );
}

export function getDictionaryValue({ dictionary, indices }, rowIndex) {
  return dictionary[getInteger(indices, rowIndex)];
}

/** Returns the indices of the rows that hold `value` in a dictionary column. */
export function findRowsWithValue({ dictionary, indices }, value) {
  const character = encodeInteger(dictionary.indexOf(value));
  const rowIndices = [];
  let rowIndex = indices.indexOf(character);
  while (rowIndex !== -1) {
    rowIndices.push(rowIndex);
    rowIndex = indices.indexOf(character, rowIndex + 1);
  }
  return rowIndices;
}

/** Pads `values`, strings that do not end in whitespace, to the width of the longest. */
export function encodeFixedWidthColumn(values) {
  const width = values.reduce((max, value) => Math.max(max, value.length), 0);
  return { width, text: values.map((value) => value.padEnd(width)).join("") };
}

export function isFixedWidthColumn(column, rowCount) {
  return (
    Number.isInteger(column?.width) &&
    column.width > 0 &&
    typeof column.text === "string" &&
    column.text.length === column.width * rowCount
  );
}

export function getFixedWidthValue({ width, text }, rowIndex) {
  return text.slice(rowIndex * width, (rowIndex + 1) * width).trimEnd();
}

/** Returns the index of the first row that holds `value` in a fixed-width column, or -1. */
export function findFixedWidthRow({ width, text }, value) {
  if (value.length > width) return -1;
  const paddedValue = value.padEnd(width);
  let offset = text.indexOf(paddedValue);
  // A match that begins inside a row spans two values.
  while (offset !== -1 && offset % width !== 0)
    offset = text.indexOf(paddedValue, offset + 1);
  return offset === -1 ? -1 : offset / width;
}
