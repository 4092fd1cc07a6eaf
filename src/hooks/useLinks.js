import { isHttpUrl } from "@vardkase/domain/urls.js";
import { useTranslation } from "react-i18next";
import { useRuntime } from "./useRuntime";

/** Returns the actions that leave the app. A failure is shown in a snackbar. */
export function useLinks() {
  const { services, stores } = useRuntime();
  const { t } = useTranslation();

  async function reportFailure(promise) {
    try {
      await promise;
    } catch {
      stores.navigation.getState().showMessage(t("common.linkFailed"));
    }
  }

  return {
    /** For a link that comes from a source: anything but http(s) is ignored. */
    openWebUrl: (url) =>
      isHttpUrl(url) && reportFailure(services.linking.openUrl(url)),
    /** For a tel: or maps link that the app itself has built. */
    openAppUrl: (url) => reportFailure(services.linking.openUrl(url)),
    openSettings: () => reportFailure(services.linking.openSettings()),
    shareText: (text) => reportFailure(services.linking.share(text)),
  };
}
