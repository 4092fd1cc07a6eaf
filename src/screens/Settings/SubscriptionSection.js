import { useTranslation } from "react-i18next";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";
import SwitchRow from "~/components/SwitchRow";
import { useAppStore } from "~/hooks/useAppStore";
import { lacksPermission } from "~/stores/delivery";
import SegmentedRow from "./SegmentedRow";

const MIN_LEVELS = ["off", "yellow", "orange", "red"];

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const settings = useAppStore("settings", (state) => state);
  const isDisabled = useAppStore("delivery", lacksPermission);

  return (
    <>
      <SectionTitle>{t("settings.subscriptions.title")}</SectionTitle>
      <RowCard>
        <SwitchRow
          icon="bullhorn-outline"
          title={t("settings.subscriptions.vma.title")}
          description={t("settings.subscriptions.vma.text")}
          value={settings.subVma}
          disabled={isDisabled}
          onChange={(subVma) => settings.update({ subVma })}
        />
        <SegmentedRow
          icon="weather-windy"
          title={t("settings.subscriptions.weather.title")}
          description={t(
            `settings.subscriptions.weather.text.${settings.subWeatherMinLevel}`,
          )}
          options={MIN_LEVELS.map((value) => ({
            value,
            label: t(`settings.subscriptions.weather.level.${value}`),
          }))}
          value={settings.subWeatherMinLevel}
          disabled={isDisabled}
          onChange={(subWeatherMinLevel) =>
            settings.update({ subWeatherMinLevel })
          }
        />
        <SwitchRow
          icon="fire-off"
          title={t("settings.subscriptions.burnBan.title")}
          description={t("settings.subscriptions.burnBan.text")}
          value={settings.subFireBan}
          disabled={isDisabled}
          onChange={(subFireBan) => settings.update({ subFireBan })}
        />
      </RowCard>
    </>
  );
}
