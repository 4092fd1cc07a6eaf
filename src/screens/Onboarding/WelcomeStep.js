import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import StepLayout from "./StepLayout";
import StepPoint from "./StepPoint";

const ICON_BY_POINT = {
  independence: "scale-balance",
  privacy: "lock-outline",
  emergency: "phone-alert-outline",
};

export default function WelcomeStep({ progress, onComplete }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      title={t("common.appName")}
      subtitle={t("onboarding.welcome.tagline")}
      progress={progress}
      actions={
        <Button label={t("onboarding.welcome.start")} onPress={onComplete} />
      }
    >
      {Object.entries(ICON_BY_POINT).map(([point, icon]) => (
        <StepPoint
          key={point}
          icon={icon}
          title={t(`onboarding.welcome.${point}.title`)}
          text={t(`onboarding.welcome.${point}.text`)}
        />
      ))}
    </StepLayout>
  );
}
