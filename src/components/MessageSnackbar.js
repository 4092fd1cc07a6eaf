import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useAppStore } from "~/hooks/useAppStore";
import { TOUCH_TARGET } from "~/theme";

/** Shows the navigation store's message. A modal is a window of its own and needs its own snackbar. */
export default function MessageSnackbar() {
  const { t } = useTranslation();
  const message = useAppStore("navigation", (state) => state.message);
  const clearMessage = useAppStore("navigation", (state) => state.clearMessage);

  return (
    <Snackbar
      visible={message !== null}
      duration={Snackbar.DURATION_LONG}
      action={{ label: t("common.close"), contentStyle: styles.action }}
      wrapperStyle={styles.aboveTabBar}
      onDismiss={clearMessage}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveTabBar: { bottom: 64 },
  action: { minHeight: TOUCH_TARGET },
});
