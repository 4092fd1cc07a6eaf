import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import { useOpenDirections } from "~/hooks/useOpenDirections";

/** A shelter's Directions button, and its map button if there is `onShowOnMap`. */
export default function ShelterActions({ shelter, onShowOnMap }) {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  return (
    <View style={styles.actions}>
      <Button
        icon="directions"
        label={t("shelters.directions")}
        accessibilityHint={t("shelters.directionsHint")}
        style={styles.directions}
        onPress={() => openDirections(shelter)}
      />
      {onShowOnMap && (
        <Button
          mode="tonal"
          icon="map-outline"
          label={t("shelters.map")}
          accessibilityHint={t("shelters.mapHint")}
          style={styles.map}
          onPress={onShowOnMap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  directions: { flexGrow: 8 },
  map: { flexGrow: 1 },
});
