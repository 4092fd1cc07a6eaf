import { createStore } from "zustand";

export function createDeliveryStore() {
  return createStore(() => ({ permissionState: null }));
}
