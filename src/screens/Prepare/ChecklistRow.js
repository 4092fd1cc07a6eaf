import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ListRow from "~/components/ListRow";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { usePreparedness } from "~/hooks/usePreparedness";
import { isChecklistCounted, summarizeProgress } from "~/preparedness/progress";

export default function ChecklistRow({ checklist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { progress, household } = usePreparedness();
  const summary = summarizeProgress([checklist], progress);
  const title = t(`checklists.list.${checklist.id}.title`);
  const rowProps = {
    icon: checklist.icon,
    testID: `prepare-checklist-${checklist.id}`,
    onPress: () =>
      navigation.navigate("Checklist", { checklistId: checklist.id }),
  };

  if (!isChecklistCounted(checklist, household)) {
    return (
      <ListRow
        title={title}
        description={t("prepare.checklist.notCounted")}
        {...rowProps}
      />
    );
  }

  return (
    <ListRow {...rowProps}>
      <View style={!hasLargeText && styles.titleLine}>
        <Text variant="cardTitle" style={!hasLargeText && styles.title}>
          {title}
        </Text>
        <Text variant="secondary">{t("prepare.fraction", summary)}</Text>
      </View>
      <ProgressBar
        ratio={summary.ratio}
        color={summary.isComplete ? "success" : "primary"}
        style={styles.bar}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  title: { flex: 1 },
  bar: { marginTop: 8 },
});
