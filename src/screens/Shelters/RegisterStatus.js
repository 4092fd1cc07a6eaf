import { useTranslation } from "react-i18next";
import ConnectionBar from "~/containers/ConnectionBar";
import { useDataset } from "~/hooks/useDataset";
import ActionCard from "./ActionCard";
import DownloadCard from "./DownloadCard";

/** What is happening to a register that is in use: an update, a failed refresh or a full disk. */
export default function RegisterStatus() {
  const { t } = useTranslation();
  const { progress, isSaved } = useDataset("shelters");

  return (
    <>
      {progress === null ? (
        <ConnectionBar names={["shelters"]} />
      ) : (
        <DownloadCard isUpdate progress={progress} />
      )}
      {!isSaved && (
        <ActionCard
          icon="content-save-alert-outline"
          title={t("shelters.notSaved.title")}
          text={t("shelters.notSaved.text")}
        />
      )}
    </>
  );
}
