import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import ConnectionBar from "~/containers/ConnectionBar";
import { useDatasetState } from "~/hooks/useDatasetState";
import { useFireRisk } from "~/hooks/useFireRisk";
import { ICON_BY_FAILURE } from "~/lib/failureIcons";
import BurnBanNotice from "./BurnBanNotice";
import Forecast from "./Forecast";
import ForecastSkeleton from "./ForecastSkeleton";

const DATASET_NAMES = ["fire-risk"];

function UnavailableForecast({ reason, onRetry }) {
  const { t } = useTranslation();
  const isOffline = reason === "offline";
  return (
    <>
      <Notice
        icon={ICON_BY_FAILURE[reason]}
        title={t(`common.unavailable.${reason}.title`)}
        text={t(`common.unavailable.${reason}.text`)}
      />
      {!isOffline && (
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      )}
    </>
  );
}

export default function MunicipalityFireRisk({ municipalityCode }) {
  const { t } = useTranslation();
  const { fireRisk, burnBan, isLoading, retry } = useFireRisk(municipalityCode);
  const datasetState = useDatasetState(DATASET_NAMES);
  const isDisconnected = ["offline", "relay"].includes(datasetState);

  if (isLoading) return <ForecastSkeleton />;
  return (
    <>
      {fireRisk && isDisconnected && <ConnectionBar names={DATASET_NAMES} />}
      {fireRisk && datasetState === "source" && (
        <Text variant="label" color="caution">
          {t("common.sourceUnavailable")}
        </Text>
      )}
      <BurnBanNotice burnBan={burnBan} />
      {fireRisk ? (
        <Forecast fireRisk={fireRisk} />
      ) : (
        <UnavailableForecast
          reason={isDisconnected ? datasetState : "source"}
          onRetry={retry}
        />
      )}
    </>
  );
}
