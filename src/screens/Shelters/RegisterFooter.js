import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ListNote from "~/components/ListNote";
import { useDataset } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { formatTime } from "~/i18n/format";

/** The register's source and age, and what its figures leave out. */
export default function RegisterFooter({ register, hasDistances }) {
  const { t } = useTranslation();
  const now = useNow();
  const { fetchedAt, changedAt, isSaved } = useDataset("shelters");
  const notes = [
    hasDistances && t("shelters.footer.distances"),
    register.restrictedRowIndices === null &&
      t("shelters.footer.restrictionsUnknown"),
    isSaved && t("shelters.footer.saved"),
  ];

  return (
    <View style={styles.footer}>
      <ListNote>{notes.filter(Boolean).join(" ")}</ListNote>
      <ListNote>{t("shelters.footer.source")}</ListNote>
      <ListNote>
        {t("common.updated", {
          time: formatTime(fetchedAt ?? changedAt, now, t),
        })}
      </ListNote>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 4 } });
