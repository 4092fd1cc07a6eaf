import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useRuntime } from "~/hooks/useRuntime";
import { FONT_ASSETS } from "~/theme/typography";
import ThemedApp from "./ThemedApp";

/** Renders nothing, behind the splash screen, until the fonts and the stored state are loaded. */
export default function Root() {
  const { ready, datasets, services } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  // If the fonts fail to load, the app renders in the system font.
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    ready.then(() => setIsStateLoaded(true));
  }, [ready]);

  useEffect(() => {
    if (!isReady) return;
    services.appearance.hideSplashScreen();
    // The other caches are read after the first frame, so that they never delay a warning.
    datasets.restoreAll();
  }, [isReady, services, datasets]);

  return isReady ? <ThemedApp /> : null;
}
