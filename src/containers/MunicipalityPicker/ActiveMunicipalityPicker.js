import { useState } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import RadioRow from "~/components/RadioRow";
import {
  useActiveMunicipality,
  useIsFollowingLocation,
} from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { useLinks } from "~/hooks/useLinks";
import { useRuntime } from "~/hooks/useRuntime";
import MunicipalityPicker from ".";

/** The picker bound to the active municipality: follow the location, or a fixed one. */
export default function ActiveMunicipalityPicker({ message, onDismiss }) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const { openSettings } = useLinks();
  const municipality = useActiveMunicipality();
  const isFollowing = useIsFollowingLocation();
  const updateSettings = useAppStore("settings", (settings) => settings.update);
  const [attemptStatus, setAttemptStatus] = useState(null);

  async function followLocation() {
    setAttemptStatus("locating");
    const status = await location.locate({ shouldPrompt: true });
    setAttemptStatus(status);
    if (status === "found") {
      updateSettings({ municipalityMode: "location" });
      onDismiss();
    }
  }

  function selectMunicipality(code) {
    updateSettings({ municipalityMode: "fixed", fixedMunicipalityCode: code });
    onDismiss();
  }

  return (
    <MunicipalityPicker
      message={message}
      header={
        <>
          <RadioRow
            icon="crosshairs-gps"
            title={t("common.picker.followLocation")}
            description={t(`common.location.${attemptStatus ?? "idle"}`)}
            isSelected={isFollowing}
            onPress={followLocation}
          />
          {attemptStatus === "denied" && (
            <ListRow
              icon="cog-outline"
              title={t("common.openSystemSettings")}
              onPress={openSettings}
            />
          )}
        </>
      }
      selectedCodes={isFollowing ? [] : [municipality?.code]}
      onSelect={selectMunicipality}
      onDismiss={onDismiss}
    />
  );
}
