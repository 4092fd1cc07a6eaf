import { useNavigation } from "@react-navigation/native";
import { isUpcoming } from "@vardkase/domain/feedItem.js";
import {
  DEFAULT_TRAFFIC_RADIUS_KM,
  findNearbyTraffic,
  isRoadClosed,
} from "@vardkase/domain/traffic.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Text from "~/components/Text";
import { useAppStore } from "~/hooks/useAppStore";
import { useDatasetItems } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { useTrafficOrigin } from "~/hooks/useTrafficOrigin";
import Tile from "./Tile";
import { useDatasetNote } from "./useDatasetNote";

function useCurrentNearbyItems(origin, radiusKm) {
  const now = useNow();
  const items = useDatasetItems("traffic");
  return useMemo(() => {
    if (origin === null) return [];
    return findNearbyTraffic(items, origin, radiusKm)
      .map(({ item }) => item)
      .filter((item) => !isUpcoming(item, now));
  }, [items, origin, radiusKm, now]);
}

/** Names the most serious kind among `items`. */
function summarizeItems(items, radiusKm, t) {
  const countByKind = {
    accidents: items.filter((item) => item.kind === "accident").length,
    closures: items.filter(isRoadClosed).length,
    disruptions: items.length,
  };
  const [key, count] = Object.entries(countByKind).find(
    ([, kindCount]) => kindCount > 0,
  ) ?? ["none", 0];
  return t(`traffic.tile.${key}`, { count, radiusKm });
}

/** The number of current disruptions nearby. Planned work does not count. */
export default function TrafficTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useTrafficOrigin();
  // The tile stays local while the list shows the whole country.
  const radiusKm = useAppStore(
    "preferences",
    (state) => state.trafficRadiusKm ?? DEFAULT_TRAFFIC_RADIUS_KM,
  );
  const items = useCurrentNearbyItems(origin, radiusKm);
  const datasetNote = useDatasetNote("traffic", {
    isEmpty: origin !== null && items.length === 0,
  });
  const isCountKnown =
    items.length > 0 || (origin !== null && datasetNote === null);

  return (
    <Tile
      icon="car-outline"
      title={t("traffic.title")}
      count={isCountKnown ? items.length : null}
      testID="home-traffic-tile"
      onPress={() => navigation.navigate("TrafficList")}
    >
      <Text variant="secondary">
        {datasetNote ??
          (origin === null
            ? t("feed.showCountry")
            : summarizeItems(items, radiusKm, t))}
      </Text>
    </Tile>
  );
}
