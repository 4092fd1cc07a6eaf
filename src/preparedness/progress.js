import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";

// `progress` is `{ [itemId]: { doneAt } }`, with an entry for each ticked item. `doneAt` is ISO 8601.

/** Returns whether `checklist` is part of the overall progress and shopping list of `household`. */
export function isChecklistCounted(checklist, household) {
  return !checklist.requiresPets || household.petCount > 0;
}

/** Returns `{ doneCount, itemCount, ratio, isComplete, lastDoneAt }` over all items of `checklists`. */
export function summarizeProgress(checklists, progress) {
  const itemIds = checklists.flatMap((checklist) => checklist.itemIds);
  const doneTimes = itemIds.flatMap((id) => progress[id]?.doneAt ?? []).sort();
  return {
    doneCount: doneTimes.length,
    itemCount: itemIds.length,
    ratio: doneTimes.length / itemIds.length,
    isComplete: doneTimes.length === itemIds.length,
    lastDoneAt: doneTimes.at(-1) ?? null,
  };
}

export function removeProgress(progress, itemIds) {
  return Object.fromEntries(
    Object.entries(progress).filter(([itemId]) => !itemIds.includes(itemId)),
  );
}

/** Returns the valid entries of `storedProgress` whose items are still in `checklists`. */
export function restoreProgress(storedProgress, checklists) {
  return Object.fromEntries(
    checklists
      .flatMap((checklist) => checklist.itemIds)
      .map((itemId) => [itemId, storedProgress?.[itemId]])
      .filter(([, entry]) => parseIsoTimestamp(entry?.doneAt) !== null),
  );
}
