import { useNavigation } from "@react-navigation/native";
import { appliesToMunicipality } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import LevelBadge from "~/components/LevelBadge";
import Text from "~/components/Text";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useDataset, useDatasetItems } from "~/hooks/useDataset";
import { useWarningStatus } from "~/hooks/useWarningStatus";
import Tile from "./Tile";

/** The number of weather warnings for the municipality, with their levels, highest first. */
export default function WeatherTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const municipalityCode = useActiveMunicipality()?.code ?? null;
  const { weatherWarnings, freshness } = useWarningStatus(municipalityCode);
  const { payload, failure } = useDataset("weather");
  const messageCount = useDatasetItems("weather").filter(
    (item) =>
      item.level === "none" && appliesToMunicipality(item, municipalityCode),
  ).length;
  const levels = [...new Set(weatherWarnings.map((item) => item.level))];
  const isCountKnown =
    levels.length > 0 || (freshness === "fresh" && municipalityCode !== null);

  function getNote() {
    if (failure === "source") return t("common.sourceUnavailable");
    if (levels.length > 0) return null;
    if (municipalityCode === null) return t("feed.showCountry");
    if (freshness === "loading") return t("common.loading");
    if (freshness === "unknown")
      return t(payload ? "home.weather.lastKnownNone" : "common.noData");
    return messageCount > 0
      ? t("home.weather.messages", { count: messageCount })
      : t("home.weather.none");
  }
  const note = getNote();

  return (
    <Tile
      icon="weather-windy"
      title={t("home.weather.title")}
      count={isCountKnown ? weatherWarnings.length : null}
      testID="home-weather-tile"
      onPress={() => navigation.navigate("WeatherWarnings")}
    >
      {levels.map((level) => (
        <LevelBadge key={level} level={level} />
      ))}
      {note && <Text variant="secondary">{note}</Text>}
    </Tile>
  );
}
