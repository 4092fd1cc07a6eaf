import common from "./common.json";
import feed from "./feed.json";
import fire from "./fire.json";
import home from "./home.json";
import item from "./item.json";
import map from "./map.json";
import notifications from "./notifications.json";
import onboarding from "./onboarding.json";
import police from "./police.json";
import prepare from "./prepare.json";
import settings from "./settings.json";
import shelters from "./shelters.json";
import traffic from "./traffic.json";

export default {
  common,
  feed,
  fire,
  home,
  item,
  map,
  notifications,
  onboarding,
  police,
  prepare,
  settings,
  shelters,
  traffic,
};
