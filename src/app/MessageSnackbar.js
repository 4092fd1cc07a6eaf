import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useAppStore } from "~/hooks/useAppStore";

/** Shows the navigation store's message, and says so when settings or progress cannot be saved. */
export default function MessageSnackbar() {
  const { t } = useTranslation();
  const { message, showMessage, clearMessage } = useAppStore(
    "navigation",
    (state) => state,
  );
  const hasSaveError = useAppStore("device", (state) => state.hasSaveError);

  useEffect(() => {
    if (hasSaveError) showMessage(t("common.saveFailed"));
  }, [hasSaveError, showMessage, t]);

  return (
    <Snackbar
      visible={message !== null}
      duration={Snackbar.DURATION_LONG}
      action={{ label: t("common.close") }}
      wrapperStyle={styles.aboveTabBar}
      onDismiss={clearMessage}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ aboveTabBar: { bottom: 64 } });
