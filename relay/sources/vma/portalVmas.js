import { createVmaId } from "@vardkase/domain/vmaMessage.js";
import { parsePortalRecord } from "../news/parsePortalRecord.js";

const PORTAL_PUBLISHER = "krisinformation";

// The portal moves the first line of SR's text to its headline and the last to a link.
const MIN_TEXT_LENGTH_RATIO = 0.5;

/** Maps a record of the portal's `/vmas` to a FeedItem, as parsePortalRecord does for news. */
export function parsePortalVma(record) {
  const item = parsePortalRecord(record, createVmaId);
  return (
    item && { ...item, kind: "vma", level: "vma", publisher: PORTAL_PUBLISHER }
  );
}

export function isFromPortal(item) {
  return item.publisher === PORTAL_PUBLISHER;
}

function reduceToAlphanumerics(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function isMostOf(part, whole) {
  return (
    part !== "" &&
    part.length >= whole.length * MIN_TEXT_LENGTH_RATIO &&
    whole.includes(part)
  );
}

function hasSameText(portalItem, srItem) {
  const srText = reduceToAlphanumerics(srItem.body);
  return (
    isMostOf(reduceToAlphanumerics(portalItem.body), srText) ||
    isMostOf(srText, reduceToAlphanumerics(portalItem.title + portalItem.body))
  );
}

/** Two towns can get the same instructions, so equal text alone does not make one incident. */
function canAreasOverlap(first, second) {
  return (
    first.areas.length === 0 ||
    second.areas.length === 0 ||
    first.areas.some((code) => second.areas.includes(code))
  );
}

/** Returns whether `portalItem` repeats `srItem`, by identifier or by text. */
export function isSameIncident(portalItem, srItem) {
  return (
    portalItem.id === srItem.id ||
    portalItem.id === srItem.incidentId ||
    (hasSameText(portalItem, srItem) && canAreasOverlap(portalItem, srItem))
  );
}
