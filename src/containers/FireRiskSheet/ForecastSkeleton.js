import { getForecastDates } from "@vardkase/domain/fireRisk.js";
import { View } from "react-native";
import LoadingView from "~/components/LoadingView";
import { useNow } from "~/hooks/useNow";
import { CARD_RADIUS, createThemedStyles } from "~/theme";

export default function ForecastSkeleton() {
  const styles = useStyles();
  const now = useNow();
  return (
    <LoadingView style={styles.skeleton}>
      <View style={[styles.block, styles.notice]} />
      {getForecastDates(now).map((date) => (
        <View key={date} style={styles.row}>
          <View style={[styles.block, styles.date]} />
          <View style={[styles.block, styles.badge]} />
          <View style={[styles.block, styles.label]} />
        </View>
      ))}
    </LoadingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: 10 },
  block: { borderRadius: 8, backgroundColor: colors.outlineVariant },
  notice: { height: 72, marginBottom: 4, borderRadius: CARD_RADIUS },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  date: { width: 78, height: 14, marginRight: 24 },
  badge: { width: 34, height: 26 },
  label: { width: 110, height: 14 },
}));
