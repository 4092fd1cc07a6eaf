import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_GAP, createThemedStyles } from "~/theme";
import Card from "./Card";

const LINE_WIDTHS = ["35%", "85%", "55%"];

/** Stands in for `cardCount` cards while they load. */
export default function Skeleton({ cardCount = 4 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={t("common.loading")}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} contentStyle={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: CARD_GAP },
  card: { gap: 12 },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.outlineVariant },
}));
