import { AppState } from "react-native";

// iOS is "inactive" while a system dialog or the app switcher covers the visible app.
const isForegroundState = (state) => state === "active" || state === "inactive";

export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(handler) {
    const subscription = AppState.addEventListener("change", (state) =>
      handler(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
