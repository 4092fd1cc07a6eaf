import checklists from "./checklists.json";
import common from "./common.json";
import feed from "./feed.json";
import fire from "./fire.json";
import guides from "./guides.json";
import home from "./home.json";
import item from "./item.json";
import map from "./map.json";
import notifications from "./notifications.json";
import onboarding from "./onboarding.json";
import police from "./police.json";
import prepare from "./prepare.json";
import settings from "./settings.json";
import shelters from "./shelters.json";
import signals from "./signals.json";
import traffic from "./traffic.json";

export default {
  checklists,
  common,
  feed,
  fire,
  guides,
  home,
  item,
  map,
  notifications,
  onboarding,
  police,
  prepare,
  settings,
  shelters,
  signals,
  traffic,
};
