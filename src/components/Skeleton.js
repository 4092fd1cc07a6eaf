import { View } from "react-native";
import { CARD_GAP, createThemedStyles } from "~/theme";
import Card from "./Card";
import LoadingView from "./LoadingView";

const LINE_WIDTHS = ["35%", "85%", "55%"];

/** A placeholder for `cardCount` cards while they load. */
export default function Skeleton({ cardCount = 4 }) {
  const styles = useStyles();
  return (
    <LoadingView style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} contentStyle={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </LoadingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: CARD_GAP },
  card: { gap: 12 },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.outlineVariant },
}));
