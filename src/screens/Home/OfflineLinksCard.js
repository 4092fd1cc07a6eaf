import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import { WARNING_DATASET_NAMES } from "~/datasets/definitions";
import { useDataset } from "~/hooks/useDataset";
import { useDatasetState } from "~/hooks/useDatasetState";

/** Points to what still works when the app cannot reach the relay. */
export default function OfflineLinksCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useDatasetState(WARNING_DATASET_NAMES);
  const hasShelters = useDataset("shelters").receivedAt !== null;
  if (state !== "offline" && state !== "relay") return null;

  return (
    <RowCard>
      <ListRow
        icon="shield-home-outline"
        title={t("common.tab.Shelters")}
        description={t(
          hasShelters ? "home.offline.works" : "home.offline.notDownloaded",
        )}
        onPress={() => navigation.navigate("Shelters")}
      />
      <ListRow
        icon="bullhorn-outline"
        title={t("home.offline.signals")}
        description={t("home.offline.works")}
        onPress={() => navigation.navigate("Signals")}
      />
    </RowCard>
  );
}
