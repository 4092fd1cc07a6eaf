import { createFakePush } from "../fakePush";
import { createFakeBackground } from "./fakeBackground";
import {
  createFakeAppearance,
  createFakeAppState,
  createFakeConnectivity,
  createFakeLinking,
} from "./fakeDevice";
import { createFakeLocation } from "./fakeLocation";
import { createFakeMap } from "./fakeMap";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakeDisk } from "./fakeStorage";
import { createFixtureRelay, RELAY_URL, SR_VMA_URL } from "./fixtureRelay";

/** Returns a stand-in for every service, plus `relay` and `disk`, which control the network and storage. */
export function createFakeServices({
  languageCodes = ["sv"],
  location,
  notificationPermission,
} = {}) {
  const disk = createFakeDisk();
  const connectivity = createFakeConnectivity();
  const relay = createFixtureRelay(connectivity);
  const notifications = createFakeNotifications({
    permissionState: notificationPermission,
  });

  return {
    relay,
    disk,
    config: { version: "0.0.0-dev", relayUrl: RELAY_URL, srVmaUrl: SR_VMA_URL },
    fetch: relay.fetch,
    storage: disk.storage,
    files: disk.files,
    location: createFakeLocation(location),
    connectivity,
    appState: createFakeAppState(),
    locale: { getLanguageCodes: () => languageCodes },
    linking: createFakeLinking(),
    appearance: createFakeAppearance(),
    notifications,
    background: createFakeBackground(),
    push: createFakePush({ notifications, relay }),
    map: createFakeMap(),
  };
}
