import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import LevelBadge from "~/components/LevelBadge";
import ListRow from "~/components/ListRow";
import Sheet from "~/components/Sheet";
import StateMessage from "~/components/StateMessage";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea, formatValidity } from "~/i18n/format";
import { getItemIcon } from "~/lib/itemPresentation";

const ICON_BY_STATE = { none: "check", loading: "sync", unknown: "help" };

/** Lists the VMAs and weather warnings in `status`, the result of useWarningStatus. */
export default function MunicipalityWarningsSheet({ name, status, onDismiss }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const openItem = useOpenItem();
  const { state, freshness, vmas, weatherWarnings } = status;
  const items = [...vmas, ...weatherWarnings];
  const isMaybeOutdated = items.length > 0 && freshness === "unknown";

  function selectItem(item) {
    onDismiss();
    openItem(item);
  }

  return (
    <Sheet
      isFlush
      title={name}
      subtitle={t(
        isMaybeOutdated
          ? "home.status.maybeOutdated"
          : "notifications.additional.subtitle",
      )}
      testID="municipality-warnings-sheet"
      onDismiss={onDismiss}
    >
      {items.map((item) => (
        <ListRow
          key={item.incidentId}
          icon={getItemIcon(item)}
          title={getItemText(item, i18n.language).title}
          description={
            item.kind === "vma"
              ? formatArea(item, t)
              : formatValidity(item, now, t)
          }
          accessibilityHint={t("common.openDetailHint")}
          onPress={() => selectItem(item)}
        >
          <View style={styles.badge}>
            <LevelBadge level={item.level} />
          </View>
        </ListRow>
      ))}
      {items.length === 0 && (
        <StateMessage
          isPositive={state === "none"}
          icon={ICON_BY_STATE[state]}
          title={t(`home.status.${state}.title`)}
          text={t(
            state === "unknown"
              ? "common.unavailable.warningAdvice"
              : `home.status.${state}.text`,
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4 } });
