import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useAppStore } from "~/hooks/useAppStore";
import { useReducedMotion } from "~/hooks/useReducedMotion";
import { useSideInsets } from "~/hooks/useSideInsets";
import About from "~/screens/About";
import Checklist from "~/screens/Checklist";
import Guide from "~/screens/Guide";
import ImportantNumbers from "~/screens/ImportantNumbers";
import ItemDetail from "~/screens/ItemDetail";
import Onboarding from "~/screens/Onboarding";
import PoliceList from "~/screens/PoliceList";
import Settings from "~/screens/Settings";
import Signals from "~/screens/Signals";
import TrafficList from "~/screens/TrafficList";
import WeatherWarnings from "~/screens/WeatherWarnings";
import { useTheme } from "~/theme";
import Tabs from "./Tabs";

const Stack = createStackNavigator();

const SCREENS = {
  Tabs,
  ItemDetail,
  WeatherWarnings,
  TrafficList,
  PoliceList,
  Checklist,
  Signals,
  Guide,
  ImportantNumbers,
  Settings,
  About,
};

function getNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
    },
  };
}

/** Opens the item that a link or a notification asked for, once `isEnabled`. */
function usePendingItem(navigationRef, isEnabled) {
  const incidentId = useAppStore(
    "navigation",
    (state) => state.pendingIncidentId,
  );
  const clearRequest = useAppStore("navigation", (state) => state.clearRequest);

  useEffect(() => {
    if (!isEnabled || incidentId === null) return;
    navigationRef.navigate("ItemDetail", { incidentId });
    clearRequest();
  }, [navigationRef, isEnabled, incidentId, clearRequest]);
}

export default function RootNavigator() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useAppStore("settings", (settings) => settings.onboarded);
  const sideInsets = useSideInsets();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  usePendingItem(navigationRef, isReady && isOnboarded);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: [styles.card, sideInsets],
          animation: isMotionReduced ? "none" : "default",
          // A detached screen can get display: none, where FlashList measures 0 dp rows and mounts all of them.
          detachPreviousScreen: false,
        }}
      >
        {Object.entries(isOnboarded ? SCREENS : { Onboarding }).map(
          ([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={({ params }) => params?.incidentId}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
