import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { useAppStore } from "~/hooks/useAppStore";
import { useLinks } from "~/hooks/useLinks";

/**
 * Calls `onLocate`, which resolves to the location status, and says why that failed.
 * After a refusal the OS does not ask again, so the phone's settings open.
 */
export default function LocateButton({ label, onLocate, ...props }) {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  const isLocating = useAppStore(
    "location",
    ({ status }) => status === "locating",
  );
  const showMessage = useAppStore("navigation", (state) => state.showMessage);

  async function locate() {
    const status = await onLocate();
    if (status === "denied") openSettings();
    else if (status !== "found") showMessage(t(`shelters.location.${status}`));
  }

  return (
    <Button
      mode="tonal"
      icon="crosshairs-gps"
      label={label ?? t("shelters.useLocation")}
      isLoading={isLocating}
      onPress={locate}
      {...props}
    />
  );
}
