import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { useTrafficOrigin } from "~/hooks/useTrafficOrigin";
import { formatDistance, formatValidity } from "~/i18n/format";
import { getTrafficDistanceMeters } from "~/lib/getTrafficDistanceMeters";
import { createThemedStyles } from "~/theme";

function formatDistanceFromOrigin(item, origin, t) {
  const distanceMeters = getTrafficDistanceMeters(item, origin);
  if (distanceMeters === null) return null;
  return t(
    origin.isPosition
      ? "traffic.facts.fromPosition"
      : "traffic.facts.fromCenter",
    {
      distance: formatDistance(distanceMeters, t),
      municipality: getMunicipality(origin.municipalityCode).name,
    },
  );
}

/** The fields that only a traffic item has, as a table. */
export default function TrafficFacts({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const origin = useTrafficOrigin();
  const hasLargeText = useHasLargeText();
  const facts = Object.entries({
    plannedClosure:
      item.plannedClosure && formatValidity(item.plannedClosure, now, t),
    conditions: item.conditions?.join("\n"),
    severity: item.severityText,
    road: item.roadNumber,
    direction: item.direction,
    distance: formatDistanceFromOrigin(item, origin, t),
  }).filter(([, value]) => value);
  if (facts.length === 0) return null;

  return (
    <View style={styles.table}>
      {facts.map(([name, value]) => (
        <View
          key={name}
          accessible
          style={[styles.row, !hasLargeText && styles.sideBySide]}
        >
          <Text variant="note" style={!hasLargeText && styles.name}>
            {t(`traffic.facts.${name}`)}
          </Text>
          <Text variant="label" style={!hasLargeText && styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginTop: 4, marginBottom: -8 },
  row: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  sideBySide: { flexDirection: "row", gap: 12 },
  name: { flex: 1 },
  value: { flex: 2 },
}));
