import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Hero from "~/components/Hero";
import Text from "~/components/Text";
import { useBottomPadding } from "~/hooks/useBottomPadding";
import { createThemedStyles } from "~/theme";

/** One step of Onboarding: an illustration and title, `children`, and its `actions` at the bottom. */
export default function StepLayout({
  illustration,
  title,
  subtitle,
  progress,
  actions,
  children,
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding() + 8;
  const styles = useStyles();
  const { stepIndex, stepCount } = progress;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        <Hero style={styles.hero}>
          {illustration}
          <Text
            isHeading
            variant="display"
            color="onHeader"
            style={styles.centered}
          >
            {title}
          </Text>
          <Text color="onHeaderVariant" style={styles.centered}>
            {subtitle}
          </Text>
        </Hero>
        <View style={styles.body}>{children}</View>
        <View style={styles.footer}>
          <View
            accessible
            accessibilityRole="progressbar"
            aria-label={t("onboarding.step", {
              number: stepIndex + 1,
              total: stepCount,
            })}
            style={styles.dots}
          >
            {Array.from({ length: stepCount }, (_, index) => (
              <View
                key={index}
                style={[styles.dot, index === stepIndex && styles.currentDot]}
              />
            ))}
          </View>
          {actions}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  hero: { alignItems: "center", gap: 4, paddingTop: 36, paddingBottom: 24 },
  centered: { textAlign: "center", alignSelf: "stretch" },
  body: { flexGrow: 1, gap: 20, padding: 24, paddingTop: 16 },
  footer: { gap: 8, paddingHorizontal: 24 },
  dots: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 6,
    marginBottom: 12,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 22, backgroundColor: colors.primary },
}));
