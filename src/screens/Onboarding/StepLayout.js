import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Hero from "~/components/Hero";
import Text from "~/components/Text";
import { useBottomPadding } from "~/hooks/useBottomPadding";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { createThemedStyles } from "~/theme";
import StepIllustration from "./StepIllustration";

const MIN_REGULAR_HEIGHT = 700;

/** One step of Onboarding: an illustration and title, `children`, and its `actions` at the bottom. */
export default function StepLayout({
  icon,
  title,
  subtitle,
  progress,
  actions,
  children,
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const paddingBottom = useBottomPadding() + (isCompact ? 0 : 8);
  const styles = useStyles();
  const { stepIndex, stepCount } = progress;

  // Pinned, so that the main button is always visible. With large text it would cover the content.
  const footer = (
    <View
      style={[
        styles.footer,
        isCompact && styles.compactFooter,
        { paddingBottom },
      ]}
    >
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
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        persistentScrollbar
        contentContainerStyle={styles.scrollContent}
      >
        <Hero style={[styles.hero, isCompact && styles.compactHero]}>
          <StepIllustration icon={icon} isCompact={isCompact} />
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
        {hasLargeText && footer}
      </ScrollView>
      {!hasLargeText && footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  hero: { alignItems: "center", gap: 4, paddingTop: 36, paddingBottom: 24 },
  compactHero: { paddingTop: 8, paddingBottom: 0 },
  centered: { textAlign: "center", alignSelf: "stretch" },
  body: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: 24,
    paddingTop: 16,
    paddingBottom: 12,
  },
  footer: { gap: 8, paddingHorizontal: 24, paddingTop: 12 },
  // The border shows that the content scrolls behind the footer.
  compactFooter: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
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
