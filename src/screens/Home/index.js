import { useTranslation } from "react-i18next";
import CardBoundary from "~/components/CardBoundary";
import Hero from "~/components/Hero";
import IconButton from "~/components/IconButton";
import Logo from "~/components/Logo";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import ConnectionBar from "~/containers/ConnectionBar";
import PullToRefresh from "~/containers/PullToRefresh";
import {
  FEED_DATASET_NAMES,
  WARNING_DATASET_NAMES,
} from "~/datasets/definitions";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useWarningStatus } from "~/hooks/useWarningStatus";
import AdditionalMunicipalitiesCard from "./AdditionalMunicipalitiesCard";
import LocationLostCard from "./LocationLostCard";
import MunicipalityButton from "./MunicipalityButton";
import NotificationsOffCard from "./NotificationsOffCard";
import NumbersCard from "./NumbersCard";
import OfflineLinksCard from "./OfflineLinksCard";
import PoliceCard from "./PoliceCard";
import SirenTestCard from "./SirenTestCard";
import StatusSummary from "./StatusSummary";
import Tiles from "./Tiles";
import VmaBanner from "./VmaBanner";

const CARDS = {
  AdditionalMunicipalitiesCard,
  LocationLostCard,
  NotificationsOffCard,
  SirenTestCard,
  OfflineLinksCard,
  Tiles,
  PoliceCard,
  NumbersCard,
};

export default function Home({ navigation }) {
  const { t } = useTranslation();
  const municipality = useActiveMunicipality();
  const status = useWarningStatus(municipality?.code ?? null);
  const hasVma = status.state === "vma";

  const hero = (
    <Hero hasWave={!hasVma}>
      <MunicipalityButton />
      {!hasVma && (
        <StatusSummary
          status={status}
          hasMunicipality={municipality !== null}
        />
      )}
    </Hero>
  );

  return (
    <Screen
      title={t("common.appName")}
      leading={<Logo size={36} />}
      actions={
        <IconButton
          icon="cog-outline"
          label={t("home.settings")}
          color="onHeader"
          onPress={() => navigation.navigate("Settings")}
        />
      }
      testID="home-screen"
    >
      <ScrollContent
        // A new VMA remounts the content, which scrolls its banner into view.
        key={status.vmas[0]?.id}
        hero={hero}
        refreshControl={<PullToRefresh isOnHeader names={FEED_DATASET_NAMES} />}
      >
        {status.vmas.map((item) => (
          <VmaBanner key={item.incidentId} item={item} />
        ))}
        <ConnectionBar names={WARNING_DATASET_NAMES} />
        {Object.entries(CARDS).map(([name, HomeCard]) => (
          <CardBoundary key={name}>
            <HomeCard />
          </CardBoundary>
        ))}
      </ScrollContent>
    </Screen>
  );
}
