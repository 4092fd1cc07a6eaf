import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";

/** The progress, from 0 to 1, of the register's first download or of an update. */
export default function DownloadCard({ progress, isUpdate }) {
  const { t } = useTranslation();
  const title = t(
    isUpdate ? "shelters.download.updateTitle" : "shelters.download.title",
  );

  return (
    <Card contentStyle={styles.card} testID="shelter-download-card">
      <View accessible style={styles.heading}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" color="primary">
          {t("shelters.download.percent", {
            percent: Math.round(progress * 100),
          })}
        </Text>
      </View>
      <ProgressBar ratio={progress} />
      {!isUpdate && <Text variant="note">{t("shelters.download.text")}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
