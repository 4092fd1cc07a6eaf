import { View } from "react-native";
import { Card as PaperCard, TouchableRipple } from "react-native-paper";
import { CARD_RADIUS, createThemedStyles } from "~/theme";

/** A flat card, and one button if it has `onPress`. `isFlush` removes the padding, for rows. */
export default function Card({
  children,
  onPress,
  isFlush,
  style,
  contentStyle,
  ...props
}) {
  const styles = useStyles();
  const content = [styles.content, !isFlush && styles.padded, contentStyle];

  return (
    <PaperCard
      mode="contained"
      style={[styles.card, style]}
      contentStyle={styles.content}
    >
      {onPress ? (
        <TouchableRipple
          accessibilityRole="button"
          onPress={onPress}
          style={content}
          {...props}
        >
          <>{children}</>
        </TouchableRipple>
      ) : (
        <View style={content} {...props}>
          {children}
        </View>
      )}
    </PaperCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: CARD_RADIUS },
  content: { flexGrow: 1, borderRadius: CARD_RADIUS, overflow: "hidden" },
  padded: { padding: 16 },
}));
