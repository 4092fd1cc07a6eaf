import { LONGITUDE_SCALE } from "./shapes";
import { getWorldSize } from "./viewport";

const CELL_SIZE_DP = 32;

/**
 * Returns the cells that cover `bbox` at the whole-number `zoom`. Cells are anchored to the world,
 * so a pan does not change them, and each is exactly four cells of the next zoom level.
 */
export function createGrid(bbox, zoom) {
  const cellWidth = (360 * CELL_SIZE_DP) / getWorldSize(zoom);
  const cellHeight = cellWidth * LONGITUDE_SCALE;
  const west = Math.floor(bbox[0] / cellWidth) * cellWidth;
  const south = Math.floor(bbox[1] / cellHeight) * cellHeight;
  const columnCount = Math.floor((bbox[2] - west) / cellWidth) + 1;
  const rowCount = Math.floor((bbox[3] - south) / cellHeight) + 1;
  return {
    west,
    south,
    east: west + columnCount * cellWidth,
    north: south + rowCount * cellHeight,
    cellWidth,
    cellHeight,
    columnCount,
    cellCount: columnCount * rowCount,
  };
}

/** Returns the index of the cell that holds a point, or -1 outside the grid. */
export function getCellIndex(grid, lon, lat) {
  if (lat < grid.south || lat >= grid.north) return -1;
  if (lon < grid.west || lon >= grid.east) return -1;
  const row = ((lat - grid.south) / grid.cellHeight) | 0;
  return row * grid.columnCount + (((lon - grid.west) / grid.cellWidth) | 0);
}

/**
 * Merges the points in each cell of `grid` into one bin at their centroid. `coords` is
 * `[lon, lat, lon, lat, ...]`. The result can be binned again on a coarser grid: `counts` has each
 * bin's point count, and `indexes` the original index of one of its points.
 */
export function binPoints({ coords, counts, indexes }, grid) {
  const { south, north } = grid;
  const binNumberByCell = new Int32Array(grid.cellCount);
  const bins = { coords: [], counts: [], indexes: [] };
  const { coords: sums, counts: binCounts } = bins;

  for (let offset = 0; offset < coords.length; offset += 2) {
    const lat = coords[offset + 1];
    // This rejects most of the register without a call, which is slow with no JIT.
    if (lat < south || lat >= north) continue;
    const lon = coords[offset];
    const cellIndex = getCellIndex(grid, lon, lat);
    if (cellIndex < 0) continue;

    if (binNumberByCell[cellIndex] === 0) {
      binNumberByCell[cellIndex] = binCounts.push(0);
      sums.push(0, 0);
      bins.indexes.push(indexes ? indexes[offset / 2] : offset / 2);
    }
    const binIndex = binNumberByCell[cellIndex] - 1;
    const count = counts ? counts[offset / 2] : 1;
    binCounts[binIndex] += count;
    sums[2 * binIndex] += lon * count;
    sums[2 * binIndex + 1] += lat * count;
  }

  bins.coords = sums.map((sum, offset) => sum / binCounts[offset >> 1]);
  return bins;
}
