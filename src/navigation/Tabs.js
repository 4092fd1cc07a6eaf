import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import Feed from "~/screens/Feed";
import Home from "~/screens/Home";
import MapScreen from "~/screens/Map";
import Prepare from "~/screens/Prepare";
import Shelters from "~/screens/Shelters";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Home", component: Home, icon: "home" },
  { name: "Feed", component: Feed, icon: "newspaper-variant" },
  { name: "Map", component: MapScreen, icon: "map" },
  { name: "Shelters", component: Shelters, icon: "shield-home" },
  { name: "Prepare", component: Prepare, icon: "clipboard-check" },
];

const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`common.tab.${name}`), icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
