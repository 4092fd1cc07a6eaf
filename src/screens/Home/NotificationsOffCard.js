import { useNavigation } from "@react-navigation/native";
import { getSubscribedTopics } from "@vardkase/domain/notifications/rules.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "~/components/Button";
import Card from "~/components/Card";
import StatusHeading from "~/components/StatusHeading";
import { useAppStore } from "~/hooks/useAppStore";
import { CHANNELS, isChannelBlocked } from "~/notifications/channels";
import { lacksPermission } from "~/stores/delivery";

export default function NotificationsOffCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermissionMissing = useAppStore("delivery", lacksPermission);
  const isSubscribed = useAppStore(
    "settings",
    (settings) => getSubscribedTopics(settings).length > 0,
  );
  const isVmaSubscribed = useAppStore(
    "settings",
    (settings) => settings.subVma,
  );
  const isVmaChannelBlocked = useAppStore("delivery", (delivery) =>
    isChannelBlocked(delivery, CHANNELS.vma),
  );
  const isOff = isPermissionMissing || !isSubscribed;
  if (!isOff && !(isVmaSubscribed && isVmaChannelBlocked)) return null;

  const context = isOff ? undefined : "vmaBlocked";

  return (
    <Card contentStyle={styles.content} testID="home-notifications-off">
      <StatusHeading
        icon={{ name: "bell-off-outline" }}
        title={t("notifications.offCard.title", { context })}
        text={t("notifications.offCard.text", { context })}
      />
      <Button
        mode="tonal"
        label={t("notifications.offCard.action")}
        onPress={() => navigation.navigate("Settings")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
