import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import ActiveMunicipalityPicker from "~/containers/MunicipalityPicker/ActiveMunicipalityPicker";
import {
  useActiveMunicipality,
  useIsFollowingLocation,
} from "~/hooks/useActiveMunicipality";
import AdditionalMunicipalities from "./AdditionalMunicipalities";

export default function MunicipalitySection() {
  const { t } = useTranslation();
  const municipality = useActiveMunicipality();
  const isFollowing = useIsFollowingLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mode = isFollowing ? "location" : "fixed";
  const key = `settings.municipality.${municipality ? mode : "none"}`;

  return (
    <>
      <SectionTitle>{t("settings.municipality.title")}</SectionTitle>
      <Card isFlush>
        <ListRow
          icon={isFollowing ? "crosshairs-gps" : "map-marker-outline"}
          title={t(`${key}.title`, { name: municipality?.name })}
          description={t(`${key}.text`, { name: municipality?.name })}
          accessibilityHint={t("common.picker.change")}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <AdditionalMunicipalities />
      {isPickerOpen && (
        <ActiveMunicipalityPicker onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
