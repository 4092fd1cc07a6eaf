import { createStore } from "zustand";

/** What the operating system lets the app deliver, as last read. */
export function createDeliveryStore() {
  return createStore(() => ({
    // "granted", "denied" or "undetermined"; null until it has been read.
    permissionState: null,
    // Android's channels as `{ id, isBlocked, canBypassDnd }`. iOS has none.
    channels: [],
    isBatteryOptimized: false,
    // "running", "stopped", or "failed" if the Android service did not start.
    serviceState: "stopped",
    // The device's time of the last push message, heartbeats included.
    lastMessageAt: null,
  }));
}

/** Returns whether the notification permission is known to be missing. */
export function lacksPermission({ permissionState }) {
  return permissionState !== null && permissionState !== "granted";
}
