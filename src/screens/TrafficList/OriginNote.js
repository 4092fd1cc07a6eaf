import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import ListNote from "~/components/ListNote";
import ListRow from "~/components/ListRow";
import ActiveMunicipalityPicker from "~/containers/MunicipalityPicker/ActiveMunicipalityPicker";

function MunicipalityPrompt() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card isFlush>
      <ListRow
        icon="map-marker-radius-outline"
        title={t("common.picker.title")}
        description={t("traffic.origin.unknown")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActiveMunicipalityPicker onDismiss={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

/** Says where distances are measured from, or asks for a municipality if `origin` is null. */
export default function OriginNote({ origin }) {
  const { t } = useTranslation();
  if (origin === null) return <MunicipalityPrompt />;
  if (origin.isPosition)
    return (
      <ListNote icon="crosshairs-gps">{t("traffic.origin.position")}</ListNote>
    );
  return (
    <ListNote icon="map-marker-outline">
      {t("traffic.origin.center", {
        municipality: getMunicipality(origin.municipalityCode).name,
      })}
    </ListNote>
  );
}
