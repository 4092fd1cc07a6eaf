import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Skeleton from "~/components/Skeleton";
import StateMessage from "~/components/StateMessage";
import { useDatasetState } from "~/hooks/useDatasetState";
import { useRefresh } from "~/hooks/useRefresh";
import { useWarningFreshness } from "~/hooks/useWarningStatus";
import { ICON_BY_FAILURE } from "~/lib/failureIcons";

const ICON_BY_STATE = { ...ICON_BY_FAILURE, unknown: "help" };

/**
 * What a list over the datasets `names` shows instead of rows. `children`, its empty state,
 * appears only when the data is current; with `isWarningList`, only when "no warnings" may be said.
 */
export default function DatasetPlaceholder({ names, isWarningList, children }) {
  const { t } = useTranslation();
  const datasetState = useDatasetState(names);
  const freshness = useWarningFreshness();
  const { isRefreshing, refresh } = useRefresh(
    isWarningList ? ["vma", "weather", ...names] : names,
  );
  const isUncertain = isWarningList && freshness !== "fresh";
  const state =
    isUncertain && datasetState === "ready" ? freshness : datasetState;

  if (state === "ready") return children;
  if (state === "loading") return <Skeleton />;
  return (
    <StateMessage
      icon={ICON_BY_STATE[state]}
      title={t(`common.unavailable.${state}.title`)}
      text={t(
        isUncertain
          ? "common.unavailable.warningAdvice"
          : `common.unavailable.${state}.text`,
      )}
    >
      <Button
        icon="refresh"
        label={t("common.retry")}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </StateMessage>
  );
}
