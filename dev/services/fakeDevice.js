import { createEmitter } from "./createEmitter";

export function createFakeConnectivity() {
  const emitter = createEmitter();
  const connectivity = {
    isOnline: true,
    subscribe(handler) {
      handler(connectivity.isOnline);
      return emitter.subscribe(handler);
    },
    setOnline(isOnline) {
      connectivity.isOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
  return connectivity;
}

export function createFakeAppState() {
  const emitter = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,
    setForeground(value) {
      isForeground = value;
      emitter.emit(value);
    },
  };
}

/** Records what the app would hand to other apps. `receiveUrl` delivers a deep link. */
export function createFakeLinking() {
  const emitter = createEmitter();
  const linking = {
    initialUrl: null,
    openedUrls: [],
    sharedMessages: [],
    openSettingsCount: 0,
    openUrl: async (url) => linking.openedUrls.push(url),
    openSettings: async () => (linking.openSettingsCount += 1),
    share: async (message) => linking.sharedMessages.push(message),
    subscribe(handler) {
      if (linking.initialUrl) handler(linking.initialUrl);
      return emitter.subscribe(handler);
    },
    receiveUrl: emitter.emit,
  };
  return linking;
}

export function createFakeAppearance() {
  const appearance = {
    backgroundColors: [],
    setTheme() {},
    setBackgroundColor: (color) => appearance.backgroundColors.push(color),
    // Android fades a screen in on the native driver, which Jest lacks, so it would stay transparent.
    subscribeReducedMotion(handler) {
      handler(true);
      return () => {};
    },
    hideSplashScreen() {},
  };
  return appearance;
}
