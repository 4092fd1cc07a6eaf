import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createPushTransport } from "~/network/pushTransport";
import { appState } from "./appState";
import { appearance } from "./appearance";
import { createBackgroundService } from "./background";
import { connectivity } from "./connectivity";
import { files } from "./files";
import { linking } from "./linking";
import { locale } from "./locale";
import { location } from "./location";
import { createMapService } from "./map";
import { createNotificationService } from "./notifications";

/** Returns the phone's implementation of each service that the app takes. */
export function createPlatformServices() {
  const { version, extra } = Constants.expoConfig;
  const config = {
    version,
    relayUrl: extra.relayUrl,
    srVmaUrl: extra.srVmaUrl,
  };
  const notifications = createNotificationService();

  return {
    config,
    fetch: (url, options) => fetch(url, options),
    storage: AsyncStorage,
    files,
    location,
    connectivity,
    appState,
    locale,
    linking,
    appearance,
    notifications,
    background: createBackgroundService(),
    push: createPushTransport({
      relayUrl: config.relayUrl,
      WebSocket,
      connectivity,
      appState,
      notifications,
    }),
    map: createMapService({ hasApiKey: extra.hasGoogleMapsKey[Platform.OS] }),
  };
}
