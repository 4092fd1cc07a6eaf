import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import RowCard from "~/components/RowCard";
import StatusHeading from "~/components/StatusHeading";
import { WARNING_DATASET_NAMES } from "~/datasets/definitions";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { useDatasetState } from "~/hooks/useDatasetState";
import { useRuntime } from "~/hooks/useRuntime";
import { formatTime } from "~/i18n/format";
import { getDeliveryStatus } from "~/notifications/deliveryStatus";
import DeliveryIssueRow from "./DeliveryIssueRow";

const NEUTRAL = { fill: "outlineVariant", color: "onSurface" };
const ICON_BY_STATE = {
  ok: { name: "check", fill: "successContainer", color: "success" },
  loading: { name: "sync" },
  foregroundOnly: { name: "cellphone" },
  late: { name: "clock-outline", ...NEUTRAL },
  missed: { name: "bell-alert-outline", ...NEUTRAL },
  off: { name: "bell-off-outline", ...NEUTRAL },
};

function useLastContactText() {
  const { t } = useTranslation();
  const deviceNow = useAppStore("clock", (clock) => clock.deviceNow);
  const lastMessageAt = useAppStore("delivery", (state) => state.lastMessageAt);
  const receivedAt = useAppStore("datasets", ({ vma }) => vma.receivedAt);
  const lastContactAt = Math.max(lastMessageAt, receivedAt);
  return lastContactAt === 0
    ? t("settings.delivery.noContact")
    : t("settings.delivery.lastContact", {
        time: formatTime(lastContactAt, deviceNow, t),
      });
}

function TestButton() {
  const { t } = useTranslation();
  const { notifications } = useRuntime();
  const showMessage = useAppStore("navigation", (state) => state.showMessage);
  const [isSending, setIsSending] = useState(false);

  async function sendTest() {
    setIsSending(true);
    try {
      await notifications.sendTest();
      showMessage(t("settings.delivery.test.sent"));
    } catch {
      showMessage(t("settings.delivery.test.failed"));
    }
    setIsSending(false);
  }

  return (
    <Button
      mode="tonal"
      label={t("settings.delivery.test.action")}
      isLoading={isSending}
      onPress={sendTest}
    />
  );
}

/** Says whether warnings reach this phone, and offers the remedy for each obstacle. */
export default function DeliveryCard() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const lastContactText = useLastContactText();
  const { state, issues } = getDeliveryStatus({
    settings: useAppStore("settings", (settings) => settings),
    delivery: useAppStore("delivery", (delivery) => delivery),
    datasetState: useDatasetState(WARNING_DATASET_NAMES),
    hasMunicipality: useActiveMunicipality() !== null,
    hasService: services.background.hasService,
    deviceNow: useAppStore("clock", (clock) => clock.deviceNow),
  });

  return (
    <RowCard testID="settings-delivery-card">
      <View aria-live="polite" style={styles.summary}>
        <StatusHeading
          icon={{ isRound: true, ...ICON_BY_STATE[state] }}
          title={t(`settings.delivery.state.${state}`)}
          text={lastContactText}
        />
        {state !== "off" && <TestButton />}
      </View>
      {issues.map((issue) => (
        <DeliveryIssueRow key={`${issue.type}:${issue.channelId}`} {...issue} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: 12, padding: 16 } });
