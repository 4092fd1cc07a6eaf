import * as Linking from "expo-linking";
import { AppState, Share } from "react-native";

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  share: (message) => Share.share({ message }),
  /** Calls `handler(url)` for the link that started the app and for each later one. */
  subscribe(handler) {
    function deliverUrl(url) {
      if (!url) return;
      Linking.clearInitialURL();
      handler(url);
    }
    const deliverStoredUrl = () => deliverUrl(Linking.getLinkingURL());

    deliverStoredUrl();
    const subscriptions = [
      Linking.addEventListener("url", ({ url }) => deliverUrl(url)),
      // Android's service keeps JavaScript alive, and a new activity's link raises no "url" event.
      AppState.addEventListener("change", deliverStoredUrl),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
