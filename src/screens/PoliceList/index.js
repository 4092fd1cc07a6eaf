import { COUNTIES, getCounty } from "@vardkase/domain/municipalities.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import ListNote from "~/components/ListNote";
import OptionDropdown from "~/components/OptionDropdown";
import Screen from "~/components/Screen";
import StateMessage from "~/components/StateMessage";
import DatasetList from "~/containers/DatasetList";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useDatasetItems } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import PoliceEventCard from "./PoliceEventCard";
import { COUNTRY_REGION, getRowsByRegion } from "./policeRows";

const DATASET_NAMES = ["police"];

const renderRow = ({ item }) => <PoliceEventCard item={item} />;

/** Returns the user's own county, the whole country, and then the other counties by name. */
function getRegionOptions(activeCountyCode, t) {
  const collator = new Intl.Collator("sv");
  const countyOptions = COUNTIES.map(({ code, shortName }) => ({
    value: code,
    label: shortName,
  })).sort((first, second) => collator.compare(first.label, second.label));
  return [
    ...countyOptions.filter(({ value }) => value === activeCountyCode),
    { value: COUNTRY_REGION, label: t("common.area.country") },
    ...countyOptions.filter(({ value }) => value !== activeCountyCode),
  ];
}

export default function PoliceList() {
  const { t } = useTranslation();
  const now = useNow();
  const items = useDatasetItems("police");
  const activeCountyCode = useActiveMunicipality()?.countyCode;
  const [selectedRegion, setSelectedRegion] = useState(null);
  const region = selectedRegion ?? activeCountyCode ?? COUNTRY_REGION;
  const county = getCounty(region);
  const regionOptions = useMemo(
    () => getRegionOptions(activeCountyCode, t),
    [activeCountyCode, t],
  );
  const rowsByRegion = useMemo(
    () => getRowsByRegion(items, now, t),
    [items, now, t],
  );
  const rows = rowsByRegion.get(region);

  return (
    <Screen
      title={t("police.title")}
      actions={
        <OptionDropdown
          title={t("police.region")}
          options={regionOptions}
          value={region}
          onChange={setSelectedRegion}
        />
      }
      testID="police-list-screen"
    >
      <DatasetList
        key={region}
        names={DATASET_NAMES}
        rows={rows}
        renderRow={renderRow}
        header={
          rows.length > 0 && (
            <ListNote icon="map-marker-radius-outline">
              {t("police.approximate")}
            </ListNote>
          )
        }
        footer={rows.length > 0 && <ListNote>{t("police.coverage")}</ListNote>}
        emptyState={
          <StateMessage
            icon="police-badge-outline"
            title={t("police.empty.title", {
              area: county?.name ?? t("common.area.sweden"),
            })}
            text={t("police.empty.text")}
          >
            {county && (
              <Button
                label={t("feed.showCountry")}
                onPress={() => setSelectedRegion(COUNTRY_REGION)}
              />
            )}
          </StateMessage>
        }
      />
    </Screen>
  );
}
