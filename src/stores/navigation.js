import { createStore } from "zustand";

/** Requests to the navigator: an item that a link or a notification opens, and a snackbar message. */
export function createNavigationStore() {
  return createStore((set) => ({
    pendingIncidentId: null,
    requestItem: (incidentId) => set({ pendingIncidentId: incidentId }),
    clearRequest: () => set({ pendingIncidentId: null }),
    message: null,
    showMessage: (message) => set({ message }),
    clearMessage: () => set({ message: null }),
  }));
}
