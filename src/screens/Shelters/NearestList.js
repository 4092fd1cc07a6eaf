import {
  findNearestRows,
  getDistanceMeters,
} from "@vardkase/domain/shelters/nearest.js";
import { getShelter } from "@vardkase/domain/shelters/register.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import PullToRefresh from "~/containers/PullToRefresh";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import ActionCard from "./ActionCard";
import AdviceNotice from "./AdviceNotice";
import NearestCard from "./NearestCard";
import PositionCaveatCard from "./PositionCaveatCard";
import RegisterFooter from "./RegisterFooter";
import RegisterStatus from "./RegisterStatus";
import ShelterList from "./ShelterList";
import { usePositionCaveat } from "./usePositionCaveat";

// More than half an hour on foot.
const FAR_DISTANCE_METERS = 3000;

export default function NearestList({ register, origin, onOpenPicker }) {
  const { t } = useTranslation();
  const { position, municipality, followPosition } = origin;
  const caveat = usePositionCaveat(position);
  const hasLargeText = useHasLargeText();
  const rowIndices = useMemo(
    () => findNearestRows(register, position),
    [register, position],
  );
  const nearestShelter = getShelter(register, rowIndices[0]);
  const isFar =
    getDistanceMeters(position, nearestShelter) > FAR_DISTANCE_METERS;
  // The general advice must not push the nearest shelter off the screen.
  const isAdviceFirst = !isFar && !caveat && !hasLargeText;

  return (
    <ShelterList
      register={register}
      sections={[
        {
          title: t(isFar ? "shelters.moreFar" : "shelters.moreNearby"),
          rowIndices: rowIndices.slice(1),
        },
      ]}
      position={position}
      municipalityCode={municipality.code}
      refreshControl={<PullToRefresh names={["shelters"]} />}
      header={
        <>
          <RegisterStatus />
          {isAdviceFirst && <AdviceNotice />}
          {isFar && (
            <ActionCard
              icon="home-floor-b"
              title={t("shelters.far")}
              text={t("shelters.otherProtection")}
            />
          )}
          <NearestCard
            shelter={nearestShelter}
            position={position}
            caveat={caveat}
          />
          {caveat && (
            <PositionCaveatCard
              caveat={caveat}
              position={position}
              onLocate={followPosition}
              onOpenPicker={onOpenPicker}
            />
          )}
          {!isAdviceFirst && <AdviceNotice />}
        </>
      }
      footer={<RegisterFooter register={register} hasDistances />}
    />
  );
}
