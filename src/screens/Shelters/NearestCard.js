import {
  getCompassDirection,
  getDistanceMeters,
} from "@vardkase/domain/shelters/nearest.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import ShelterActions from "~/containers/ShelterActions";
import ShelterFacts from "~/containers/ShelterFacts";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { formatDistance } from "~/i18n/format";
import { formatShelterAddress } from "~/i18n/formatShelter";
import { useMapLinks } from "./useMapLinks";

/** The nearest shelter. `caveat` comes from usePositionCaveat. */
export default function NearestCard({ shelter, position, caveat }) {
  const { t } = useTranslation();
  const { showShelter } = useMapLinks();
  const hasLargeText = useHasLargeText();
  const distanceMeters = getDistanceMeters(position, shelter);
  // Within the position's margin of error the shelter could lie in any direction.
  const hasDirection = distanceMeters > (position.accuracy ?? 0);

  return (
    <Card contentStyle={styles.card} testID="shelter-nearest-card">
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text isHeading variant="label" color="onSurfaceVariant">
            {t(`shelters.nearest.${caveat ?? "current"}`)}
          </Text>
          <View accessible style={styles.distance}>
            <Text variant="display">{formatDistance(distanceMeters, t)}</Text>
            {hasDirection && (
              <Text variant="button" weight="bold" color="onSurfaceVariant">
                {t(
                  `shelters.compass.${getCompassDirection(position, shelter)}`,
                )}
              </Text>
            )}
          </View>
          <Text variant="cardTitle" style={styles.address}>
            {formatShelterAddress(shelter, t)}
          </Text>
          <ShelterFacts hasMunicipality shelter={shelter} />
        </View>
        {!hasLargeText && <IconTile isRound name="shield-home" size={56} />}
      </View>
      {shelter.isRestricted && (
        <Text variant="note">{t("shelters.restrictedAdvice")}</Text>
      )}
      <ShelterActions
        shelter={shelter}
        onShowOnMap={() => showShelter(shelter)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: "row", gap: 8 },
  texts: { flex: 1 },
  distance: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
  },
  address: { fontSize: 18, lineHeight: 24 },
});
