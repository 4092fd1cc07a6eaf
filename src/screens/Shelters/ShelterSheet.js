import { getDistanceMeters } from "@vardkase/domain/shelters/nearest.js";
import { useTranslation } from "react-i18next";
import IconTile from "~/components/IconTile";
import Sheet from "~/components/Sheet";
import ShelterDetails from "~/containers/ShelterDetails";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { formatDistance, joinFacts } from "~/i18n/format";
import { formatShelterAddress, formatShelterFacts } from "~/i18n/formatShelter";
import { useMapLinks } from "./useMapLinks";

export default function ShelterSheet({ shelter, position, onDismiss }) {
  const { t } = useTranslation();
  const { showShelter } = useMapLinks();
  const hasLargeText = useHasLargeText();

  function showOnMap() {
    onDismiss();
    showShelter(shelter);
  }

  return (
    <Sheet
      title={formatShelterAddress(shelter, t)}
      subtitle={joinFacts([
        position && formatDistance(getDistanceMeters(position, shelter), t),
        formatShelterFacts(shelter, t, { hasMunicipality: true }),
      ])}
      leading={
        !hasLargeText && <IconTile isRound name="shield-home" size={48} />
      }
      testID="shelter-sheet"
      onDismiss={onDismiss}
    >
      <ShelterDetails shelter={shelter} onShowOnMap={showOnMap} />
    </Sheet>
  );
}
