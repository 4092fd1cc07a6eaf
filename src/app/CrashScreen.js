import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "~/components/Button";
import Header from "~/components/Header";
import ScrollContent from "~/components/ScrollContent";
import StateMessage from "~/components/StateMessage";
import { createThemedStyles } from "~/theme";

export default function CrashScreen({ resetError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header title={t("common.appName")} />
      <ScrollContent>
        <StateMessage
          icon="alert-circle-outline"
          title={t("common.renderError.screen")}
          text={t("common.unavailable.warningAdvice")}
        >
          <Button
            icon="refresh"
            label={t("common.retry")}
            onPress={resetError}
          />
        </StateMessage>
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
