import { getCounty } from "@vardkase/domain/municipalities.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import ChipRow from "~/components/ChipRow";
import OptionDropdown from "~/components/OptionDropdown";
import Screen from "~/components/Screen";
import StateMessage from "~/components/StateMessage";
import DatasetList from "~/containers/DatasetList";
import ItemCard from "~/containers/ItemCard";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { useDatasetItems } from "~/hooks/useDataset";
import { useNow } from "~/hooks/useNow";
import { FEED_FILTERS, getFeedRows } from "./feedRows";

const renderRow = ({ item }) => <ItemCard item={item} />;

function useFeedRows(filter, countyCode) {
  const { t } = useTranslation();
  const now = useNow();
  const vma = useDatasetItems("vma");
  const weather = useDatasetItems("weather");
  const news = useDatasetItems("news");
  const traffic = useDatasetItems("traffic");
  const police = useDatasetItems("police");

  return useMemo(() => {
    const itemsByDataset = { vma, weather, news, traffic, police };
    return getFeedRows({ itemsByDataset, filter, countyCode, now, t });
  }, [vma, weather, news, traffic, police, filter, countyCode, now, t]);
}

export default function Feed() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const { feedScope, update } = useAppStore(
    "preferences",
    (preferences) => preferences,
  );
  const county = getCounty(useActiveMunicipality()?.countyCode);
  const scopeCounty = feedScope === "county" ? county : null;
  const rows = useFeedRows(filter, scopeCounty?.code ?? null);
  const { names, isWarningList } = FEED_FILTERS[filter];

  const scopeDropdown = county && (
    <OptionDropdown
      title={t("feed.scope")}
      options={[
        { value: "county", label: county.shortName },
        { value: "country", label: t("common.area.country") },
      ]}
      value={feedScope}
      onChange={(scope) => update({ feedScope: scope })}
    />
  );

  return (
    <Screen
      title={t("common.tab.Feed")}
      actions={scopeDropdown}
      testID="feed-screen"
    >
      <ChipRow
        options={Object.keys(FEED_FILTERS).map((value) => ({
          value,
          label: t(`feed.filter.${value}`),
        }))}
        selectedValues={[filter]}
        onSelect={setFilter}
      />
      <DatasetList
        key={`${filter}-${feedScope}`}
        names={names}
        rows={rows}
        renderRow={renderRow}
        isWarningList={isWarningList}
        emptyState={
          <StateMessage
            icon={isWarningList ? "check" : "tray"}
            isPositive={isWarningList}
            title={t(`feed.empty.${filter}`, {
              area: scopeCounty?.name ?? t("common.area.sweden"),
            })}
            text={t("feed.emptyAdvice")}
          />
        }
      />
    </Screen>
  );
}
