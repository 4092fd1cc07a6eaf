import { TRAFFIC_RADII_KM } from "@vardkase/domain/traffic.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import ChipRow from "~/components/ChipRow";
import ListNote from "~/components/ListNote";
import OptionDropdown from "~/components/OptionDropdown";
import Screen from "~/components/Screen";
import DatasetList from "~/containers/DatasetList";
import { useAppStore } from "~/hooks/useAppStore";
import { useDataset, useDatasetItems } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { useTrafficOrigin } from "~/hooks/useTrafficOrigin";
import { formatInteger } from "~/i18n/format";
import EmptyState from "./EmptyState";
import OriginNote from "./OriginNote";
import TrafficCard from "./TrafficCard";
import {
  createTrafficIndex,
  selectTrafficRows,
  TRAFFIC_FILTERS,
} from "./trafficRows";

const DATASET_NAMES = ["traffic"];

function useTrafficRows({ origin, radiusKm, filter }) {
  const { t } = useTranslation();
  const now = useNow();
  const items = useDatasetItems("traffic");
  const index = useMemo(
    () => createTrafficIndex(items, origin, now),
    [items, origin, now],
  );
  return useMemo(
    () => selectTrafficRows(index, { radiusKm, filter, t }),
    [index, radiusKm, filter, t],
  );
}

export default function TrafficList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const { trafficRadiusKm, update } = useAppStore(
    "preferences",
    (preferences) => preferences,
  );
  const origin = useTrafficOrigin();
  const radiusKm = origin ? trafficRadiusKm : null;
  const { rows, countByFilter } = useTrafficRows({ origin, radiusKm, filter });
  const hasData = useDataset("traffic").payload !== null;
  const setRadiusKm = (value) => update({ trafficRadiusKm: value });

  const radiusDropdown = origin && (
    <OptionDropdown
      title={t("traffic.radius.title")}
      options={[
        ...TRAFFIC_RADII_KM.map((value) => ({
          value,
          label: t("traffic.radius.within", { radiusKm: value }),
        })),
        { value: null, label: t("common.area.country") },
      ]}
      value={radiusKm}
      onChange={setRadiusKm}
    />
  );

  function getFilterLabel(value) {
    const name = t(`traffic.filter.${value}`);
    return hasData
      ? `${name} (${formatInteger(countByFilter[value], t)})`
      : name;
  }

  return (
    <Screen
      title={t("traffic.title")}
      actions={radiusDropdown}
      testID="traffic-list-screen"
    >
      <ChipRow
        options={TRAFFIC_FILTERS.map((value) => ({
          value,
          label: getFilterLabel(value),
        }))}
        selectedValues={[filter]}
        onSelect={setFilter}
      />
      <DatasetList
        key={`${radiusKm}-${filter}`}
        names={DATASET_NAMES}
        rows={rows}
        renderRow={({ item }) => <TrafficCard item={item} origin={origin} />}
        header={rows.length > 0 && <OriginNote origin={origin} />}
        footer={rows.length > 0 && <ListNote>{t("traffic.coverage")}</ListNote>}
        emptyState={
          <EmptyState
            filter={filter}
            radiusKm={radiusKm}
            onRadiusChange={setRadiusKm}
          />
        }
      />
    </Screen>
  );
}
