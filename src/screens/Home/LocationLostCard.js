import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import ActiveMunicipalityPicker from "~/containers/MunicipalityPicker/ActiveMunicipalityPicker";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";

const LOST_STATUSES = ["denied", "off", "timeout", "outside"];

/** Says that the app can no longer follow the location, and leads to the picker. */
export default function LocationLostCard() {
  const { t } = useTranslation();
  const municipality = useActiveMunicipality();
  const status = useAppStore("location", (state) => state.status);
  const mode = useAppStore("settings", (settings) => settings.municipalityMode);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLost = mode === "location" && LOST_STATUSES.includes(status);

  return (
    <>
      {isLost && (
        <Card isFlush>
          <ListRow
            icon="map-marker-off-outline"
            title={t(`home.locationLost.${status}`)}
            description={
              municipality
                ? t("home.locationLost.lastMunicipality", {
                    name: municipality.name,
                  })
                : t("common.picker.title")
            }
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      {isPickerOpen && (
        <ActiveMunicipalityPicker onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
