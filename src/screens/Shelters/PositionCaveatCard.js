import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { useLinks } from "~/hooks/useLinks";
import { useNow } from "~/hooks/useNow";
import { formatDistance, formatTime } from "~/i18n/format";
import ActionCard from "./ActionCard";
import LocateButton from "./LocateButton";

/** Says why the distances may be wrong. `caveat` comes from usePositionCaveat. */
export default function PositionCaveatCard({
  caveat,
  position,
  onLocate,
  onOpenPicker,
}) {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  const now = useNow();

  if (caveat === "approximate") {
    return (
      <ActionCard
        icon="map-marker-radius-outline"
        title={t("shelters.position.approximateTitle")}
        text={t("shelters.position.approximate", {
          distance: formatDistance(position.accuracy, t),
        })}
      >
        <Button
          mode="tonal"
          label={t("common.openSystemSettings")}
          onPress={openSettings}
        />
      </ActionCard>
    );
  }
  return (
    <ActionCard
      icon="map-clock-outline"
      title={t("shelters.position.oldTitle", {
        time: formatTime(position.at, now, t),
      })}
      text={t(`shelters.position.${caveat}`)}
    >
      <LocateButton label={t("shelters.position.update")} onLocate={onLocate} />
      <Button
        mode="tonal"
        label={t("common.picker.title")}
        onPress={onOpenPicker}
      />
    </ActionCard>
  );
}
