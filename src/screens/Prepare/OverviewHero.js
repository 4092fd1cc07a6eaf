import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Hero from "~/components/Hero";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import HouseholdButton from "~/containers/HouseholdButton";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import ProgressRing from "./ProgressRing";

/** The overall progress and the household. A bar replaces the ring when the text is large. */
export default function OverviewHero({ summary }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Hero style={styles.hero}>
      {!hasLargeText && (
        <ProgressRing
          ratio={summary.ratio}
          label={t("prepare.overallProgress")}
        />
      )}
      <View style={styles.texts}>
        <Text isHeading variant="title" color="onHeader">
          {t("prepare.headline")}
        </Text>
        <Text variant="note" color="onHeaderVariant">
          {t("prepare.fractionDone", summary)}
        </Text>
        {hasLargeText && (
          <ProgressBar
            ratio={summary.ratio}
            color="flame"
            trackColor="headerTrack"
            style={styles.bar}
          />
        )}
        <HouseholdButton />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "flex-start", gap: 16 },
  texts: { flex: 1 },
  bar: { marginTop: 8 },
});
