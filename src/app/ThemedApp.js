import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { PaperProvider } from "react-native-paper";
import Icon from "~/components/Icon";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import RootNavigator from "~/navigation/RootNavigator";
import { DARK_THEME, LIGHT_THEME } from "~/theme";
import AppMessages from "./AppMessages";
import CrashScreen from "./CrashScreen";
import VmaAnnouncer from "./VmaAnnouncer";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function ThemedApp() {
  const { appearance } = useRuntime().services;
  const themeSetting = useAppStore("settings", (settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === "system" ? systemScheme : themeSetting;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    appearance.setTheme(themeSetting);
  }, [appearance, themeSetting]);

  useEffect(() => {
    appearance.setBackgroundColor(theme.colors.background);
  }, [appearance, theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* The header is dark in both themes. */}
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootNavigator />
        <VmaAnnouncer />
      </ErrorBoundary>
      <AppMessages />
    </PaperProvider>
  );
}
