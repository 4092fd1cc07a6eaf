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
 * Merges the points in each cell of `grid` into one bin, which lies on the first of them. `coords` is
 * `[lon, lat, lon, lat, ...]`. Returns `coords`, `counts` and the original `indexes` of the bins, the
 * largest first, so that binning them again on a coarser grid puts each bin on its largest town.
 */
export function binPoints({ coords, counts, indexes }, grid) {
  const { west, south, east, north, cellWidth, cellHeight, columnCount } = grid;
  const cellCounts = new Int32Array(grid.cellCount);
  const bins = [];
  const pointCount = coords.length / 2;

  for (let index = 0; index < pointCount; index++) {
    // This repeats getCellIndex, because with no JIT a call for each shelter is slow.
    const lat = coords[2 * index + 1];
    if (lat < south || lat >= north) continue;
    const lon = coords[2 * index];
    if (lon < west || lon >= east) continue;
    const row = ((lat - south) / cellHeight) | 0;
    const cell = row * columnCount + (((lon - west) / cellWidth) | 0);

    if (cellCounts[cell] === 0) bins.push({ cell, index });
    cellCounts[cell] += counts ? counts[index] : 1;
  }

  bins.sort(
    (first, second) => cellCounts[second.cell] - cellCounts[first.cell],
  );
  return {
    coords: bins.flatMap(({ index }) => [
      coords[2 * index],
      coords[2 * index + 1],
    ]),
    counts: bins.map(({ cell }) => cellCounts[cell]),
    indexes: bins.map(({ index }) => (indexes ? indexes[index] : index)),
  };
}
