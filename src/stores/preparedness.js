import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { CHECKLISTS } from "~/preparedness/checklists";
import { createHousehold } from "~/preparedness/household";
import { removeProgress, restoreProgress } from "~/preparedness/progress";

/** The ticked items of `checklists` and the household's size. docs/preparedness.md describes the stored format. */
export function createPreparednessStore(
  persistOptions,
  checklists = CHECKLISTS,
) {
  const createState = (set) => ({
    progress: {},
    household: createHousehold(),
    toggleItem: (itemId) =>
      set(({ progress }) => ({
        progress: progress[itemId]
          ? removeProgress(progress, [itemId])
          : { ...progress, [itemId]: { doneAt: new Date().toISOString() } },
      })),
    resetChecklist: ({ itemIds }) =>
      set(({ progress }) => ({ progress: removeProgress(progress, itemIds) })),
    adjustHousehold: (field, delta) =>
      set(({ household }) => ({
        household: createHousehold({
          ...household,
          [field]: household[field] + delta,
        }),
      })),
  });

  return createStore(
    persist(createState, {
      ...persistOptions,
      name: "preparedness",
      version: 1,
      merge: (storedState, state) => ({
        ...state,
        progress: restoreProgress(storedState?.progress, checklists),
        household: createHousehold(storedState?.household),
      }),
    }),
  );
}
