import { getBaseShapes, getMunicipalityShapes } from "./land";
import { clipShape, getDetailLevel, selectShapes } from "./shapes";
import { createProjection, getViewportBbox, getWorldSize } from "./viewport";

// Shapes are clipped this far outside the viewport, which hides the stroke along the cut.
const CLIP_MARGIN_DP = 8;
const MIN_GRID_ZOOM = 12;

function getClipBbox(viewport) {
  return getViewportBbox({
    ...viewport,
    width: viewport.width + 2 * CLIP_MARGIN_DP,
    height: viewport.height + 2 * CLIP_MARGIN_DP,
  });
}

/** Returns a function from shapes to SVG path data in `viewport`. Fill it with the even-odd rule. */
export function createPathFormatter(viewport) {
  const project = createProjection(viewport);
  const bbox = getClipBbox(viewport);

  function formatPosition(position) {
    const { x, y } = project(position[0], position[1]);
    return `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}`;
  }

  function formatShape(shape) {
    const ending = shape.isLine ? "" : "Z";
    return clipShape(shape, bbox)
      .map((ring) => `M${ring.map(formatPosition).join("L")}${ending}`)
      .join("");
  }

  return (shapes) => selectShapes(shapes, bbox).map(formatShape).join("");
}

/** At a high zoom there is often only land in view, and a grid shows that the map moves. */
function formatGrid(viewport) {
  if (viewport.zoom < MIN_GRID_ZOOM) return "";
  const { width, height, zoom } = viewport;
  const spacing = getWorldSize(zoom % 1) / 4;
  const origin = createProjection(viewport)(0, 0);
  const getOffsets = (start, length) =>
    Array.from(
      { length: Math.ceil(length / spacing) + 2 },
      (_, index) => (start % spacing) + index * spacing,
    );
  return [
    ...getOffsets(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...getOffsets(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

/** Returns the SVG path data of the base map: `{ land, abroad, countyLines, outline, grid }`. */
export function createBasePaths(viewport) {
  const formatPath = createPathFormatter(viewport);
  const detailLevel = getDetailLevel(viewport.zoom);
  const land = getMunicipalityShapes(getClipBbox(viewport), detailLevel);
  return {
    land: formatPath(land.flatMap(({ shapes }) => shapes)),
    abroad: formatPath(getBaseShapes("abroad", detailLevel)),
    countyLines: formatPath(getBaseShapes("countyLines", detailLevel)),
    outline: formatPath(getBaseShapes("outline", detailLevel)),
    grid: formatGrid(viewport),
  };
}
