import Supercluster from "supercluster";
import { binPoints, createGrid, getCellIndex } from "./grid";
import { findPointIndexes } from "./pointSets";
import { getWorldSize } from "./viewport";

// Up to this zoom, bins are made from one cached set of bins for the whole country.
const OVERVIEW_ZOOM = 9;
const OVERVIEW_BBOX = [5, 53, 30, 71];
const overviewByPointSet = new WeakMap();

function getOverview(pointSet) {
  if (!overviewByPointSet.has(pointSet)) {
    const grid = createGrid(OVERVIEW_BBOX, OVERVIEW_ZOOM);
    overviewByPointSet.set(pointSet, binPoints(pointSet, grid));
  }
  return overviewByPointSet.get(pointSet);
}

function createBinFeatures({ coords, counts, indexes }, grid) {
  return counts.map((count, binIndex) => {
    const lon = coords[2 * binIndex];
    const lat = coords[2 * binIndex + 1];
    return {
      type: "Feature",
      geometry: { type: "Point", coordinates: [lon, lat] },
      properties: {
        count,
        index: indexes[binIndex],
        cellIndexes: [getCellIndex(grid, lon, lat)],
        lonSum: lon * count,
        latSum: lat * count,
      },
    };
  });
}

function mergeBin(cluster, bin) {
  cluster.count += bin.count;
  cluster.lonSum += bin.lonSum;
  cluster.latSum += bin.latSum;
  cluster.cellIndexes = cluster.cellIndexes.concat(bin.cellIndexes);
}

/**
 * Clusters the points in `bbox` within `radius` dp at the whole-number `zoom`. Supercluster gets at
 * most a few hundred grid bins and one zoom level, never the points themselves.
 * Returns `{ pointSet, grid, cellIndexes, index, count, lat, lon }[]`; `index` is one member's.
 */
export function clusterPoints(pointSet, { bbox, zoom, radius }) {
  const grid = createGrid(bbox, zoom);
  const points = zoom <= OVERVIEW_ZOOM ? getOverview(pointSet) : pointSet;
  // Supercluster is greedy, so the order of the bins keeps clusters on towns and stable in a pan.
  const features = createBinFeatures(binPoints(points, grid), grid);

  return new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius,
    extent: getWorldSize(0),
    nodeSize: 8,
    reduce: mergeBin,
  })
    .load(features)
    .getClusters(bbox, zoom)
    .map(({ properties: { count, index, cellIndexes, lonSum, latSum } }) => ({
      pointSet,
      grid,
      cellIndexes,
      index,
      count,
      lat: latSum / count,
      lon: lonSum / count,
    }));
}

/** Returns the index of each point in `cluster`, and their bbox. */
export function findClusterMembers({ pointSet, grid, cellIndexes }) {
  const cellIndexSet = new Set(cellIndexes);
  const indexes = findPointIndexes(pointSet, (lon, lat) =>
    cellIndexSet.has(getCellIndex(grid, lon, lat)),
  );
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const index of indexes) {
    for (let axis = 0; axis < 2; axis++) {
      const degrees = pointSet.coords[2 * index + axis];
      bbox[axis] = Math.min(bbox[axis], degrees);
      bbox[axis + 2] = Math.max(bbox[axis + 2], degrees);
    }
  }
  return { indexes, bbox };
}
