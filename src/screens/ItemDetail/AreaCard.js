import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import ItemMap from "~/containers/Map/ItemMap";
import { formatArea, formatMunicipalities } from "~/i18n/format";
import { getItemDatasetName } from "~/lib/itemPresentation";
import { getItemFrame } from "~/map/itemGeometry";

/** The affected areas in words and, while the item applies, on a small map with "Show on map". */
export default function AreaCard({ item, isRemoved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = formatArea(item, t);
  const municipalities = formatMunicipalities(item, t);
  const isCurrent = !isRemoved && item.endedAt === null;
  const frame = useMemo(
    () => (isCurrent ? getItemFrame(item) : null),
    [item, isCurrent],
  );
  if (area === "" && frame === null) return null;

  function showOnMap() {
    const { incidentId } = item;
    const focus = { incidentId, datasetName: getItemDatasetName(item), frame };
    navigation.popTo("Tabs", { screen: "Map", params: { focus } });
  }

  return (
    <Card isFlush>
      {frame && <ItemMap item={item} bbox={frame.bbox} />}
      <View style={styles.row}>
        <View style={styles.texts}>
          {area !== "" && <Text variant="cardTitle">{area}</Text>}
          {municipalities && municipalities !== area && (
            <Text variant="secondary">{municipalities}</Text>
          )}
          {frame && item.source === "police" && (
            <Text variant="secondary">{t("map.approximatePositionNote")}</Text>
          )}
        </View>
        {frame && (
          <Button
            mode="text"
            label={t("map.showOnMap")}
            style={styles.button}
            onPress={showOnMap}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: 6,
  },
  texts: {
    flexGrow: 1,
    flexBasis: 190,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  button: { paddingHorizontal: 16 },
});
