import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import StepIllustration from "./StepIllustration";
import StepLayout from "./StepLayout";

export default function NotificationStep({ progress, onComplete }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      illustration={<StepIllustration icon="bell-ring-outline" />}
      progress={progress}
      actions={<Button label={t("onboarding.continue")} onPress={onComplete} />}
    />
  );
}
