import { useTranslation } from "react-i18next";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import ShelterActions from "./ShelterActions";

/** The body of a shelter's sheet. `onShowOnMap` adds the map button. */
export default function ShelterDetails({ shelter, onShowOnMap }) {
  const { t } = useTranslation();
  return (
    <>
      {shelter.isRestricted && (
        <Notice
          icon="alert-circle-outline"
          title={t("shelters.restricted")}
          text={t("shelters.restrictedAdvice")}
        />
      )}
      <Text variant="note">{t("shelters.sign", { id: shelter.id })}</Text>
      <ShelterActions shelter={shelter} onShowOnMap={onShowOnMap} />
    </>
  );
}
