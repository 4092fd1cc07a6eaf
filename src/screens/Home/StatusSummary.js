import { getItemText, isUpcoming } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Icon from "~/components/Icon";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import { WARNING_DATASET_NAMES } from "~/datasets/definitions";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import { useUpdatedAt } from "~/hooks/useUpdatedAt";
import { formatDayAndTime, formatTime } from "~/i18n/format";
import { getItemIcon } from "~/lib/itemPresentation";
import { LEVEL_STYLES } from "~/theme";

const ICON_BY_STATE = {
  none: { name: "check", fill: "successContainer", color: "success" },
  loading: { name: "sync", fill: "headerTrack", color: "onHeader" },
  unknown: { name: "help", fill: "neutral", color: "onNeutral" },
};

function describeWarning(item, now, { t, i18n }) {
  const { title } = getItemText(item, i18n.language);
  if (isUpcoming(item, now)) {
    return t("home.status.warningFrom", {
      title,
      time: formatDayAndTime(item.validFrom, now, t),
    });
  }
  return item.validTo === null
    ? title
    : t("home.status.warningUntil", {
        title,
        time: formatDayAndTime(item.validTo, now, t),
      });
}

/** Answers "is there a warning here?" in one line, for every state but a VMA, which has its banner. */
export default function StatusSummary({ status, hasMunicipality }) {
  const translation = useTranslation();
  const { t } = translation;
  const now = useNow();
  const openItem = useOpenItem();
  const hasLargeText = useHasLargeText();
  const updatedAt = useUpdatedAt(WARNING_DATASET_NAMES);
  const [warning] = status.weatherWarnings;

  function getContent() {
    if (warning) {
      const { fill, text } = LEVEL_STYLES[warning.level];
      return {
        icon: { name: getItemIcon(warning), fill, color: text },
        title: t(`common.level.${warning.level}`),
        description: describeWarning(warning, now, translation),
      };
    }
    const key = hasMunicipality ? status.state : "noMunicipality";
    return {
      icon: ICON_BY_STATE[status.state],
      title: t(`home.status.${key}.title`),
      description: t(`home.status.${key}.text`),
    };
  }

  function getFootnote() {
    if (status.freshness === "fresh") {
      return t("common.updated", { time: formatTime(updatedAt, now, t) });
    }
    if (status.freshness === "loading")
      return warning && t("home.status.loading.title");
    return t(
      warning ? "home.status.maybeOutdated" : "home.status.unknown.advice",
    );
  }

  const { icon, title, description } = getContent();
  const lines = [description, getFootnote()].filter(Boolean);
  const content = (
    <View style={styles.summary}>
      {!hasLargeText && <IconTile isRound size={60} {...icon} />}
      <View style={styles.texts}>
        <Text isHeading variant="status" color="onHeader">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="note" color="onHeaderVariant">
            {line}
          </Text>
        ))}
      </View>
      {warning && <Icon name="chevron-right" color="onHeader" />}
    </View>
  );

  return warning ? (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityHint={t("common.openDetailHint")}
      testID="home-status"
      onPress={() => openItem(warning)}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View testID="home-status">{content}</View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingBottom: 6,
  },
  texts: { flex: 1 },
});
