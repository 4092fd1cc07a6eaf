import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useAppStore } from "~/hooks/useAppStore";
import { useDatasetState } from "~/hooks/useDatasetState";
import { useLiveRegion } from "~/hooks/useLiveRegion";
import { useNow } from "~/hooks/useNow";
import { useUpdatedAt } from "~/hooks/useUpdatedAt";
import { formatTime } from "~/i18n/format";
import { ICON_BY_FAILURE } from "~/lib/failureIcons";
import { createThemedStyles } from "~/theme";

/** The grey bar that says why the datasets `names` are not current. Renders nothing when they are. */
export default function ConnectionBar({ names }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const state = useDatasetState(names);
  const updatedAt = useUpdatedAt(names);
  const failedSources = useAppStore("datasets", (datasets) =>
    names
      .filter((name) => datasets[name].failure === state)
      .map((name) => t(`common.source.${name}`))
      .join(", "),
  );
  const isFocused = useIsFocused();
  const message =
    ICON_BY_FAILURE[state] &&
    t(`common.connection.${state}`, {
      context: updatedAt === null ? "noData" : undefined,
      time: updatedAt && formatTime(updatedAt, now, t),
      sources: failedSources,
    });
  useLiveRegion(isFocused && message);
  if (!message) return null;

  return (
    <View
      accessible
      accessibilityRole="alert"
      aria-live="polite"
      style={styles.bar}
    >
      <Icon name={ICON_BY_FAILURE[state]} size={20} color="onOffline" />
      <Text variant="label" color="onOffline" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    backgroundColor: colors.offline,
  },
  message: { flex: 1 },
}));
