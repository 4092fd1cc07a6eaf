import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { findNearestRows } from "@vardkase/domain/shelters/nearest.js";
import { getShelter } from "@vardkase/domain/shelters/register.js";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import StateMessage from "~/components/StateMessage";
import { boundaries } from "~/location/boundaries";

/** For a municipality without shelters: what to do instead, and the nearest one that has some. */
export default function NoSheltersMessage({
  register,
  municipality,
  onSelect,
}) {
  const { t } = useTranslation();
  const [rowIndex] = findNearestRows(
    register,
    boundaries.getCenter(municipality.code),
    1,
  );
  const neighbor = getMunicipality(
    getShelter(register, rowIndex).municipalityCode,
  );

  return (
    <StateMessage
      icon="shield-off-outline"
      title={t("shelters.none", { name: municipality.name })}
      text={t("shelters.otherProtection")}
    >
      {neighbor && (
        <Button
          label={t("shelters.showNeighbor", { name: neighbor.name })}
          onPress={() => onSelect(neighbor.code)}
        />
      )}
    </StateMessage>
  );
}
