import {
  appliesToMunicipality,
  compareByLevel,
} from "@vardkase/domain/feedItem.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import ChipRow from "~/components/ChipRow";
import Screen from "~/components/Screen";
import StateMessage from "~/components/StateMessage";
import DatasetList from "~/containers/DatasetList";
import ItemCard from "~/containers/ItemCard";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useDatasetItems } from "~/hooks/useDataset";

const renderRow = ({ item }) => <ItemCard item={item} />;

export default function WeatherWarnings() {
  const { t } = useTranslation();
  const municipality = useActiveMunicipality();
  const [scope, setScope] = useState("municipality");
  const isLocal = scope === "municipality" && municipality !== null;
  const rows = useDatasetItems("weather")
    .filter(
      (item) => !isLocal || appliesToMunicipality(item, municipality.code),
    )
    .sort(compareByLevel)
    .map((item) => ({ item }));

  return (
    <Screen title={t("home.weather.title")} testID="weather-warnings-screen">
      {municipality && (
        <ChipRow
          options={[
            { value: "municipality", label: municipality.name },
            { value: "country", label: t("common.area.country") },
          ]}
          selectedValues={[scope]}
          onSelect={setScope}
        />
      )}
      <DatasetList
        key={scope}
        isWarningList
        names={["weather"]}
        rows={rows}
        renderRow={renderRow}
        emptyState={
          <StateMessage
            isPositive
            icon="check"
            title={
              isLocal
                ? t("feed.noLocalWeather")
                : t("feed.empty.weather", { area: t("common.area.sweden") })
            }
          >
            {isLocal && (
              <Button
                label={t("feed.showCountry")}
                onPress={() => setScope("country")}
              />
            )}
          </StateMessage>
        }
      />
    </Screen>
  );
}
