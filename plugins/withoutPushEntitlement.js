import { withEntitlementsPlist } from "expo/config-plugins.js";

/**
 * Removes the remote push entitlement that expo-notifications always adds: the app shows local
 * notifications only. List it before expo-notifications, because mods run in reverse order.
 */
export default function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}
