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
    // On the device's clock: the last change of topics, and the last push message or heartbeat.
    subscribedAt: null,
    lastMessageAt: null,
  }));
}

/** Returns whether the notification permission is known to be missing. */
export function lacksPermission({ permissionState }) {
  return permissionState !== null && permissionState !== "granted";
}
