// The constants that the encoder and the parser share. docs/sources/shelters.md describes the format.

export const FORMAT_VERSION = 1;

/** Coordinates are stored as integers in units of 0.00001 degrees, about a metre. */
export const COORDINATE_SCALE = 100_000;

/** The leaf size of the k-d tree. The order of the rows depends on it. */
export const TREE_NODE_SIZE = 16;

/** A box around Sweden, in degrees. */
export const BOUNDS = { west: 10, south: 55, east: 25, north: 70 };
