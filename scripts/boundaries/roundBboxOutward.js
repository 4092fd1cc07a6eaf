/** Returns the smallest bbox around `bbox` whose edges are multiples of 1 / `scale`. */
export function roundBboxOutward([west, south, east, north], scale) {
  const roundDown = (degrees) => Math.floor(degrees * scale) / scale;
  const roundUp = (degrees) => Math.ceil(degrees * scale) / scale;
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}
