import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { RuntimeContext } from "~/hooks/useRuntime";
import Root from "./Root";

/** Returns the root component of the app for `runtime`. */
export default function createApp(runtime) {
  return function App() {
    return (
      <RuntimeContext.Provider value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <Root />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext.Provider>
    );
  };
}
