import { getStockholmDate } from "@vardkase/domain/time.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Hero from "~/components/Hero";
import Icon from "~/components/Icon";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import HouseholdButton from "~/containers/HouseholdButton";
import { useNow } from "~/hooks/useNow";
import { formatDay } from "~/i18n/format";

/** The list's purpose and progress. A tick adds no line, so that the rows do not move between taps. */
export default function ChecklistHero({ intro, summary, dependsOnHousehold }) {
  const { t } = useTranslation();
  const now = useNow();
  const { lastDoneAt } = summary;

  return (
    <Hero style={styles.hero}>
      <Text variant="note" color="onHeaderVariant">
        {intro}
      </Text>
      {dependsOnHousehold && <HouseholdButton />}
      <View
        aria-live="polite"
        style={[styles.fraction, !dependsOnHousehold && styles.spaced]}
      >
        <Text variant="title" color="onHeader">
          {t("prepare.fractionDone", summary)}
        </Text>
        {summary.isComplete && (
          <Icon name="check-circle" size={22} color="onHeader" />
        )}
      </View>
      <ProgressBar
        ratio={summary.ratio}
        color="flame"
        trackColor="headerTrack"
        style={styles.bar}
      />
      <Text variant="secondary" color="onHeaderVariant">
        {lastDoneAt === null
          ? t("prepare.checklist.notStarted")
          : t("prepare.checklist.lastTicked", {
              day: formatDay(getStockholmDate(Date.parse(lastDoneAt)), now, t),
            })}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 4 },
  fraction: { flexDirection: "row", alignItems: "center", gap: 8 },
  spaced: { marginTop: 12 },
  bar: { marginVertical: 6 },
});
