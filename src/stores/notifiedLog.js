import { createStore } from "zustand";
import { persist } from "zustand/middleware";

export function createNotifiedLogStore(persistOptions) {
  return createStore(
    persist(() => ({ entries: [] }), {
      ...persistOptions,
      name: "notifiedLog",
      version: 1,
    }),
  );
}
