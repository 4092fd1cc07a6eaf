/**
 * Returns `boundaries` with a findIntersectingCodes that reuses the results in `previousCache`,
 * and the `cache` of this poll. Most areas are the same from poll to poll, and intersecting
 * all of them again blocks the event loop, and with it the VMAs, for up to half a second.
 */
export function cacheIntersections(boundaries, previousCache) {
  const cache = new Map();

  function findIntersectingCodes(geometry, candidateCodes) {
    const key = JSON.stringify([geometry, candidateCodes]);
    const codes =
      previousCache.get(key) ??
      boundaries.findIntersectingCodes(geometry, candidateCodes);
    cache.set(key, codes);
    return codes;
  }

  return { boundaries: { ...boundaries, findIntersectingCodes }, cache };
}
