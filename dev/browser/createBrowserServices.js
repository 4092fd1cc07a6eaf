import AsyncStorage from "@react-native-async-storage/async-storage";
import SvgMap from "~/containers/Map/SvgMap";
import { createPushTransport } from "~/network/pushTransport";
import { createFakeServices } from "../services/createFakeServices";
import { createFakeMap } from "../services/fakeMap";

const openFileCache = () => caches.open("vardkase-files");

// localStorage is too small for the shelter register.
const files = {
  readText: async (name) =>
    (await (await openFileCache()).match(`/${name}`)).text(),
  writeText: async (name, text) =>
    (await openFileCache()).put(`/${name}`, new Response(text)),
  remove: async (name) => (await openFileCache()).delete(`/${name}`),
  list: async () =>
    (await (await openFileCache()).keys()).map(({ url }) =>
      new URL(url).pathname.slice(1),
    ),
};

// Chromium follows a touch with a click, which would close the sheet that a touch on the map opened.
document.addEventListener("touchend", (event) => {
  if (event.cancelable && event.target.closest('[data-testid="map-svg"]'))
    event.preventDefault();
});

function readLocationOptions({ location, position }) {
  const [lat, lon] = position?.split(",").map(Number) ?? [];
  return { condition: location, ...(position && { position: { lat, lon } }) };
}

/** The fake services, but with the browser's network and storage and the real PushTransport. */
export function createBrowserServices(options) {
  const services = createFakeServices({
    languageCodes: [options.language ?? "sv"],
    location: readLocationOptions(options),
    notificationPermission: options.notifications,
  });
  services.map = createFakeMap({ Renderer: SvgMap });
  const { connectivity, appState, notifications } = services;
  notifications.onShow(({ title, body }) =>
    console.info(`Notification: ${title}\n${body}`),
  );

  const updateConnectivity = () => connectivity.setOnline(navigator.onLine);
  updateConnectivity();
  window.addEventListener("online", updateConnectivity);
  window.addEventListener("offline", updateConnectivity);
  document.addEventListener("visibilitychange", () =>
    appState.setForeground(!document.hidden),
  );

  // The fixture relay and fakePush then replace the network, and nothing is stored.
  if (options.push === "fake") return services;

  return {
    ...services,
    config: {
      ...services.config,
      relayUrl: options.relay,
      srVmaUrl: options.sr,
    },
    fetch: (url, init) => fetch(url, init),
    storage: AsyncStorage,
    files,
    push: createPushTransport({
      relayUrl: options.relay,
      WebSocket,
      connectivity,
      appState,
      notifications,
    }),
  };
}
