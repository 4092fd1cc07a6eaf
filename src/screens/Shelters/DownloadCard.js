import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import Card from "~/components/Card";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

/** The progress, from 0 to 1, of the register's first download or of an update. */
export default function DownloadCard({ progress, isUpdate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(
    isUpdate ? "shelters.download.updateTitle" : "shelters.download.title",
  );

  return (
    <Card contentStyle={styles.card} testID="shelter-download-card">
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" color="primary">
          {t("shelters.download.percent", {
            percent: Math.round(progress * 100),
          })}
        </Text>
      </View>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          progress={progress}
          style={styles.bar}
        />
      </View>
      {!isUpdate && <Text variant="note">{t("shelters.download.text")}</Text>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
  track: { height: 8 },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.outlineVariant },
}));
