import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Divider from "~/components/Divider";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import ShelterFacts from "~/containers/ShelterFacts";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useOpenDirections } from "~/hooks/useOpenDirections";
import { formatDistance } from "~/i18n/format";
import { formatShelterAddress } from "~/i18n/formatShelter";
import { CARD_RADIUS, createThemedStyles } from "~/theme";

/** One row of a card of shelters. `distanceMeters` is null when there is no position. */
export default function ShelterRow({
  shelter,
  distanceMeters,
  hasMunicipality,
  isFirst,
  isLast,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const openDirections = useOpenDirections();
  const address = formatShelterAddress(shelter, t);

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
      testID="shelter-row"
    >
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <TouchableRipple
          accessibilityRole="button"
          accessibilityHint={t("shelters.detailsHint")}
          style={styles.summary}
          onPress={onPress}
        >
          <View style={!hasLargeText && styles.columns}>
            {distanceMeters !== null && (
              <Text variant="label" weight="bold" style={styles.distance}>
                {formatDistance(distanceMeters, t)}
              </Text>
            )}
            <View style={styles.texts}>
              <Text variant="cardTitle">{address}</Text>
              <ShelterFacts
                shelter={shelter}
                hasMunicipality={hasMunicipality}
              />
            </View>
          </View>
        </TouchableRipple>
        <IconButton
          icon="directions"
          fill="primaryContainer"
          label={t("shelters.directionsTo", { address })}
          hint={t("shelters.directionsHint")}
          onPress={() => openDirections(shelter)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { overflow: "hidden", backgroundColor: colors.surface },
  firstCell: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastCell: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 16 },
  summary: { flex: 1, paddingLeft: 16, paddingRight: 8, paddingVertical: 15 },
  columns: { flexDirection: "row", alignItems: "center", gap: 10 },
  distance: { minWidth: 56 },
  texts: { flexShrink: 1 },
}));
