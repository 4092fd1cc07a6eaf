import { useTranslation } from "react-i18next";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import AboutSection from "./AboutSection";
import AppearanceSection from "./AppearanceSection";
import DeliveryCard from "./DeliveryCard";
import MunicipalitySection from "./MunicipalitySection";
import SubscriptionSection from "./SubscriptionSection";

export default function Settings() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")} testID="settings-screen">
      <ScrollContent>
        <DeliveryCard />
        <SubscriptionSection />
        <MunicipalitySection />
        <AppearanceSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
