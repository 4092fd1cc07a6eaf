/** Mirrors connectivity, foreground state and the phone's languages and motion setting into the device store. */
export function trackDevice({ services, stores }) {
  function setForeground(isForeground) {
    stores.device.setState({
      isForeground,
      languageCodes: services.locale.getLanguageCodes(),
    });
  }

  setForeground(services.appState.isForeground());
  const unsubscribeAppState = services.appState.subscribe(setForeground);
  const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) =>
    stores.device.setState({ isOnline }),
  );
  const unsubscribeMotion = services.appearance.subscribeReducedMotion(
    (isMotionReduced) => stores.device.setState({ isMotionReduced }),
  );

  return () => {
    unsubscribeMotion();
    unsubscribeAppState();
    unsubscribeConnectivity();
  };
}
