import { TRAFFIC_RADII_KM } from "@vardkase/domain/traffic.js";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import StateMessage from "~/components/StateMessage";

/** Offers the next larger radius. It has no success colour, since Trafikverket does not cover every road. */
export default function EmptyState({ filter, radiusKm, onRadiusChange }) {
  const { t } = useTranslation();
  const isCountry = radiusKm === null;
  const largerRadiusKm =
    TRAFFIC_RADII_KM.find((value) => value > radiusKm) ?? null;
  const area = isCountry
    ? t("traffic.empty.inCountry")
    : t("traffic.empty.within", { radiusKm });

  return (
    <StateMessage
      icon="road-variant"
      title={t(`traffic.empty.${filter}`, { area })}
      text={t("traffic.empty.advice")}
    >
      {!isCountry && (
        <Button
          label={
            largerRadiusKm === null
              ? t("feed.showCountry")
              : t("traffic.empty.widen", { radiusKm: largerRadiusKm })
          }
          onPress={() => onRadiusChange(largerRadiusKm)}
        />
      )}
    </StateMessage>
  );
}
