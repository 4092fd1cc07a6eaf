import { useTranslation } from "react-i18next";
import ScrollContent from "~/components/ScrollContent";
import Skeleton from "~/components/Skeleton";
import DatasetPlaceholder from "~/containers/DatasetPlaceholder";
import { useDataset } from "~/hooks/useDataset";
import { useDatasetState } from "~/hooks/useDatasetState";
import ActionCard from "./ActionCard";
import AdviceNotice from "./AdviceNotice";
import DownloadCard from "./DownloadCard";

/** Shown until there is a register: while its file is read, while it downloads, or why it cannot. */
export default function RegisterPlaceholder() {
  const { t } = useTranslation();
  const { receivedAt, progress } = useDataset("shelters");
  const datasetState = useDatasetState(["shelters"]);
  const isStored = receivedAt !== null;
  const isDownloading = progress !== null || datasetState === "loading";

  if (isStored || isDownloading) {
    return (
      <ScrollContent>
        <AdviceNotice />
        {!isStored && <DownloadCard progress={progress ?? 0} />}
        <Skeleton cardCount={3} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <DatasetPlaceholder names={["shelters"]}>
        <Skeleton cardCount={3} />
      </DatasetPlaceholder>
      <ActionCard
        icon="triangle-outline"
        title={t("shelters.advice.sign.title")}
        text={t("shelters.advice.sign.text")}
      />
      <AdviceNotice />
    </ScrollContent>
  );
}
