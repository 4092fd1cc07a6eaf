import { listMunicipalityRows } from "@vardkase/domain/shelters/rowOrder.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import PullToRefresh from "~/containers/PullToRefresh";
import { useAppStore } from "~/hooks/useAppStore";
import { formatInteger } from "~/i18n/format";
import ActionCard from "./ActionCard";
import AdviceNotice from "./AdviceNotice";
import LocateButton from "./LocateButton";
import NoSheltersMessage from "./NoSheltersMessage";
import RegisterFooter from "./RegisterFooter";
import RegisterStatus from "./RegisterStatus";
import ShelterList from "./ShelterList";
import { useMapLinks } from "./useMapLinks";

/** The shelters of `origin.municipality` by address, without distances. */
export default function MunicipalityList({ register, origin }) {
  const { t } = useTranslation();
  const { showMunicipality } = useMapLinks();
  const locationStatus = useAppStore("location", (state) => state.status);
  const { municipality, selectMunicipality, followPosition } = origin;
  const sections = useMemo(() => {
    const rowIndices = listMunicipalityRows(register, municipality.code);
    const title = t("shelters.inMunicipality", {
      count: rowIndices.length,
      number: formatInteger(rowIndices.length, t),
      name: municipality.name,
    });
    return [{ title, rowIndices }];
  }, [register, municipality, t]);
  const isEmpty = sections[0].rowIndices.length === 0;

  return (
    <ShelterList
      register={register}
      sections={sections}
      position={null}
      municipalityCode={municipality.code}
      refreshControl={<PullToRefresh names={["shelters"]} />}
      header={
        <>
          <RegisterStatus />
          {isEmpty && (
            <NoSheltersMessage
              register={register}
              municipality={municipality}
              onSelect={selectMunicipality}
            />
          )}
          <AdviceNotice />
          <ActionCard
            icon="map-marker-off-outline"
            title={t("shelters.noDistances")}
            text={t(`shelters.location.${locationStatus}`)}
          >
            <LocateButton
              label={t("shelters.myLocation")}
              onLocate={followPosition}
            />
            <Button
              mode="tonal"
              icon="map-outline"
              label={t("shelters.searchMap")}
              onPress={() => showMunicipality(municipality.code)}
            />
          </ActionCard>
        </>
      }
      footer={<RegisterFooter register={register} />}
    />
  );
}
