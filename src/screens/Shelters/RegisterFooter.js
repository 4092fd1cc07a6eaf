import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "~/components/Text";
import { useDataset } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { formatTime } from "~/i18n/format";

/** The register's source and age, and what its figures leave out. */
export default function RegisterFooter({ register, hasDistances }) {
  const { t } = useTranslation();
  const now = useNow();
  const { fetchedAt, changedAt, isSaved } = useDataset("shelters");
  const remarks = [
    hasDistances && t("shelters.footer.distances"),
    register.restrictedRowIndices === null &&
      t("shelters.footer.restrictionsUnknown"),
    isSaved && t("shelters.footer.saved"),
  ];

  return (
    <View style={styles.footer}>
      <Text variant="secondary">{remarks.filter(Boolean).join(" ")}</Text>
      <Text variant="secondary">{t("shelters.footer.source")}</Text>
      <Text variant="secondary">
        {t("common.updated", {
          time: formatTime(fetchedAt ?? changedAt, now, t),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 4, marginHorizontal: 4 } });
