import { isUpcoming } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ConnectionBar from "~/containers/ConnectionBar";
import { useAppStore } from "~/hooks/useAppStore";
import { useNow } from "~/hooks/useNow";
import { useWarningFreshness } from "~/hooks/useWarningStatus";
import { joinFacts } from "~/i18n/format";
import { getLayerDatasetNames, getLayerName } from "~/map/layers";
import { LEVEL_STYLES, SCREEN_PADDING } from "~/theme";
import Pill from "./Pill";

/** Names the highest warning in view in words, since at a high zoom an area is only a tint. */
function WarningPill({ warnings, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const [highest, ...others] = warnings;
  const { fill, text, icon } = LEVEL_STYLES[highest.level];
  return (
    <Pill
      icon={icon}
      fill={fill}
      color={text}
      label={joinFacts([
        t(`common.level.${highest.level}`),
        isUpcoming(highest, now) && t("map.status.upcoming"),
        others.length > 0 && t("map.status.more", { count: others.length }),
      ])}
      hint={t("map.status.warningsHint")}
      onPress={onPress}
    />
  );
}

/** Returns the first of the datasets `names` that is still loading, or undefined. */
function usePendingDatasetName(names) {
  const isOnline = useAppStore("device", (state) => state.isOnline);
  return useAppStore("datasets", (datasets) =>
    names.find(
      (name) =>
        isOnline &&
        datasets[name].payload === null &&
        datasets[name].failure === null,
    ),
  );
}

/** Says why the map may be incomplete, so that an empty one never reads as "no warnings". */
export default function MapStatus({ layers, areaItems, onOpenAreas }) {
  const { t } = useTranslation();
  const names = getLayerDatasetNames(layers);
  const freshness = useWarningFreshness();
  const warningState = layers.warnings ? freshness : null;
  const pendingLayer = getLayerName(usePendingDatasetName(names));
  const loadingLayer = warningState === "loading" ? "warnings" : pendingLayer;
  const warnings = areaItems.filter(({ level }) => level !== "none");

  return (
    <View style={styles.status}>
      {names.length > 0 && <ConnectionBar names={names} />}
      <View style={styles.pills}>
        {warnings.length > 0 && (
          <WarningPill
            warnings={warnings}
            onPress={() => onOpenAreas(warnings)}
          />
        )}
        {warningState === "unknown" && (
          <Pill
            icon="help-circle"
            label={t("map.status.unknown")}
            fill="offline"
            color="onOffline"
          />
        )}
        {loadingLayer && (
          <Pill icon="sync" label={t(`map.status.loading.${loadingLayer}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: 8,
    paddingTop: 4,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: "box-none",
  },
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    pointerEvents: "box-none",
  },
});
