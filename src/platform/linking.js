import * as Linking from "expo-linking";
import { Share } from "react-native";

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  share: (message) => Share.share({ message }),
  /** Calls `handler(url)` for the link that started the app and for each later one. */
  subscribe(handler) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) handler(initialUrl);
    const subscription = Linking.addEventListener("url", ({ url }) =>
      handler(url),
    );
    return () => subscription.remove();
  },
};
