import { getTowns } from "./land";
import { CLUSTER_SIZE, HALO_SIZE, PIN_SIZE } from "./pins";
import { createProjection, getViewportBbox, isInBbox } from "./viewport";

export const LABEL_FONT_SIZE = 12;

const CHARACTER_WIDTH = 0.6 * LABEL_FONT_SIZE;
const LABEL_HEIGHT = 16;
// One town is considered for each square of this side, which keeps the density even at every zoom.
const TOWN_SPACING_DP = 64;
const MIN_ADDRESS_ZOOM = 15.5;

function doBoxesOverlap(first, second) {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

function isBoxInViewport({ x, y, width, height }, viewport) {
  return (
    Math.abs(2 * x - viewport.width) + width <= viewport.width &&
    Math.abs(2 * y - viewport.height) + height <= viewport.height
  );
}

/** Returns a label's candidate boxes: on its point, then below, above and beside a pin there. */
function getCandidateBoxes({ text, x, y, width: pinSize = HALO_SIZE }) {
  const size = { width: text.length * CHARACTER_WIDTH, height: LABEL_HEIGHT };
  const shiftX = (pinSize + size.width) / 2 + 1;
  const shiftY = (pinSize + size.height) / 2 + 1;
  return [
    [0, 0],
    [0, shiftY],
    [0, -shiftY],
    [shiftX, 0],
    [-shiftX, 0],
  ].map((shift) => ({ x: x + shift[0], y: y + shift[1], ...size }));
}

/** Returns how many towns, the most prominent first, can be labelled at `zoom`. */
function getTownCount(zoom) {
  if (zoom >= 8) return Infinity;
  return zoom >= 6 ? 280 : 90;
}

function selectTowns(viewport, project) {
  const bbox = getViewportBbox(viewport);
  const towns = [];
  const isNearSelectedTown = ({ x, y }) =>
    towns.some(
      (town) =>
        Math.abs(town.x - x) < TOWN_SPACING_DP &&
        Math.abs(town.y - y) < TOWN_SPACING_DP,
    );
  for (const town of getTowns().slice(0, getTownCount(viewport.zoom))) {
    if (!isInBbox(town[1], town[2], bbox)) continue;
    const point = project(town[1], town[2]);
    if (!isNearSelectedTown(point)) towns.push({ text: town[0], ...point });
  }
  return towns;
}

/**
 * Returns `{ text, x, y }` for the names that fit in `viewport` clear of the pins and each other:
 * towns and, in place of street names, the addresses of shelters.
 */
export function createLabels(viewport, { selectedMarker, position, markers }) {
  const project = createProjection(viewport);
  const pins = [selectedMarker, position, ...markers]
    .filter(Boolean)
    .map((pin) => {
      const unselectedSize = pin.cluster ? CLUSTER_SIZE : PIN_SIZE;
      const size = pin === selectedMarker ? HALO_SIZE : unselectedSize;
      return {
        ...project(pin.lon, pin.lat),
        width: size,
        height: size,
        text: pin.member?.address,
      };
    });
  const addresses =
    viewport.zoom >= MIN_ADDRESS_ZOOM ? pins.filter(({ text }) => text) : [];
  const occupiedBoxes = [...pins];

  return [...addresses, ...selectTowns(viewport, project)].flatMap((label) => {
    const box = getCandidateBoxes(label).find(
      (candidate) =>
        isBoxInViewport(candidate, viewport) &&
        !occupiedBoxes.some((other) => doBoxesOverlap(candidate, other)),
    );
    if (!box) return [];
    occupiedBoxes.push(box);
    return { text: label.text, x: box.x, y: box.y };
  });
}
