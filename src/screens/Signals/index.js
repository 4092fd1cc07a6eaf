import { useTranslation } from "react-i18next";
import Hero from "~/components/Hero";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import Text from "~/components/Text";
import AdviceSources from "~/containers/AdviceSources";
import GuideList from "~/containers/GuideList";
import { SIGNALS } from "~/preparedness/signals";
import NextTestCard from "./NextTestCard";
import SignalCard from "./SignalCard";

export default function Signals() {
  const { t } = useTranslation();
  const hero = (
    <Hero>
      <Text color="onHeader">{t("signals.intro")}</Text>
    </Hero>
  );

  return (
    <Screen title={t("signals.title")} testID="signals-screen">
      <ScrollContent hero={hero}>
        {SIGNALS.map((signal) => (
          <SignalCard key={signal.id} signal={signal} />
        ))}
        <NextTestCard />
        <GuideList />
        <AdviceSources sourceIds={["outdoorWarning"]} />
      </ScrollContent>
    </Screen>
  );
}
