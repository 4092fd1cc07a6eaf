import { ScrollView, StyleSheet, View } from "react-native";
import { useBottomPadding } from "~/hooks/useBottomPadding";
import { CARD_GAP, SCREEN_PADDING } from "~/theme";

/** The scrolling column of cards on a screen, below an optional full-width `hero`. */
export default function ScrollContent({ hero, children, ...props }) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      {hero}
      <View
        style={[styles.content, hero && styles.belowHero, { paddingBottom }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, padding: SCREEN_PADDING },
  belowHero: { paddingTop: 4 },
});
