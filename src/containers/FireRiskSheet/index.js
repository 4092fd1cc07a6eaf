import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useTranslation } from "react-i18next";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import MunicipalityFireRisk from "./MunicipalityFireRisk";

/** Six days of fire risk and the burning ban. A null `municipalityCode` is a point at sea or abroad. */
export default function FireRiskSheet({ municipalityCode, onDismiss }) {
  const { t } = useTranslation();
  const municipality = getMunicipality(municipalityCode);

  return (
    <Sheet
      title={municipality?.name ?? t("fire.outside.title")}
      subtitle={t("fire.subtitle")}
      hasClearBackdrop
      testID="fire-risk-sheet"
      onDismiss={onDismiss}
    >
      {municipality ? (
        <MunicipalityFireRisk municipalityCode={municipality.code} />
      ) : (
        <Notice icon="map-marker-off-outline" text={t("fire.outside.text")} />
      )}
    </Sheet>
  );
}
