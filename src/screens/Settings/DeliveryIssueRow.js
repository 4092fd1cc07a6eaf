import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import { useAppStore } from "~/hooks/useAppStore";
import { useLinks } from "~/hooks/useLinks";
import { useRuntime } from "~/hooks/useRuntime";
import { ICON_BY_FAILURE } from "~/lib/failureIcons";

const ICON_BY_TYPE = {
  denied: "cellphone-cog",
  undetermined: "bell-plus-outline",
  subscriptions: "toggle-switch-off-outline",
  vmaOff: "toggle-switch-off-outline",
  weatherOff: "toggle-switch-off-outline",
  ...ICON_BY_FAILURE,
  municipality: "map-marker-question-outline",
  channel: "bell-cancel-outline",
  socket: "lan-disconnect",
  service: "sleep",
  battery: "battery-clock-outline",
  ios: "clock-alert-outline",
  dnd: "moon-waning-crescent",
};

/** One issue from getDeliveryStatus. It is a button if a system setting can resolve it. */
export default function DeliveryIssueRow({ type, channelId }) {
  const { t } = useTranslation();
  const { services, notifications } = useRuntime();
  const { openSettings } = useLinks();
  const showMessage = useAppStore("navigation", (state) => state.showMessage);

  const reportFailure = () => showMessage(t("common.linkFailed"));
  const openChannelSettings = () =>
    services.background.openChannelSettings(channelId).catch(reportFailure);
  const openBatterySettings = () =>
    services.background.openBatterySettings().catch(reportFailure);
  const action = {
    denied: openSettings,
    undetermined: notifications.requestPermission,
    channel: openChannelSettings,
    dnd: openChannelSettings,
    service: openSettings,
    battery: openBatterySettings,
    ios: openSettings,
  }[type];
  const key = `settings.delivery.issue.${type}`;

  return (
    <ListRow
      icon={ICON_BY_TYPE[type]}
      title={t(`${key}.title`, { context: channelId })}
      description={t(`${key}.text`)}
      trailing={null}
      style={styles.row}
      onPress={action}
    >
      {action && (
        <Text variant="label" color="primary" style={styles.action}>
          {t(`${key}.action`)}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  action: { marginTop: 6 },
});
