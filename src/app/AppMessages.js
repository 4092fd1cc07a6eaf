import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import MessageSnackbar from "~/components/MessageSnackbar";
import { useAppStore } from "~/hooks/useAppStore";
import { useLiveRegion } from "~/hooks/useLiveRegion";

/** The app's snackbar, which also says when settings or progress cannot be saved. */
export default function AppMessages() {
  const { t } = useTranslation();
  const { message, showMessage } = useAppStore("navigation", (state) => state);
  const hasSaveError = useAppStore("device", (state) => state.hasSaveError);
  useLiveRegion(message);

  useEffect(() => {
    if (hasSaveError) showMessage(t("common.saveFailed"));
  }, [hasSaveError, showMessage, t]);

  return <MessageSnackbar />;
}
