import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { useAppStore } from "~/hooks/useAppStore";
import { useLinks } from "~/hooks/useLinks";

/**
 * Calls `onLocate`, which resolves to the location status, and says why that failed.
 * After a refusal the OS does not ask again, so the button leads to the phone's settings.
 */
export default function LocateButton({ label, onLocate, ...props }) {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  const locationStatus = useAppStore("location", (state) => state.status);
  const [isDenied, setIsDenied] = useState(false);
  const showMessage = useAppStore("navigation", (state) => state.showMessage);

  async function handlePress() {
    const status = await onLocate();
    if (status === "denied") setIsDenied(true);
    else if (status !== "found") showMessage(t(`shelters.location.${status}`));
  }

  if (isDenied && locationStatus === "denied") {
    return (
      <Button
        mode="tonal"
        icon="cog-outline"
        label={t("common.openSystemSettings")}
        onPress={openSettings}
        {...props}
      />
    );
  }
  return (
    <Button
      mode="tonal"
      icon="crosshairs-gps"
      label={label ?? t("shelters.useLocation")}
      isLoading={locationStatus === "locating"}
      onPress={handlePress}
      {...props}
    />
  );
}
