import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { useRuntime } from "~/hooks/useRuntime";
import StepLayout from "./StepLayout";
import StepPoint from "./StepPoint";

const ICON_BY_POINT = {
  content: "bullhorn-outline",
  android: "cellphone-check",
  ios: "clock-alert-outline",
  official: "radio",
};

export default function NotificationStep({ progress, onComplete }) {
  const { t } = useTranslation();
  const { services, notifications } = useRuntime();
  const [isRequesting, setIsRequesting] = useState(false);
  const platformPoint = services.background.hasService ? "android" : "ios";

  async function requestPermission() {
    setIsRequesting(true);
    await notifications.requestPermission();
    onComplete();
  }

  return (
    <StepLayout
      icon="bell-ring-outline"
      title={t("notifications.onboarding.title")}
      subtitle={t("notifications.onboarding.subtitle")}
      progress={progress}
      actions={
        <>
          <Button
            label={t("notifications.onboarding.allow")}
            isLoading={isRequesting}
            onPress={requestPermission}
          />
          <Button
            mode="text"
            label={t("notifications.onboarding.skip")}
            onPress={onComplete}
          />
        </>
      }
    >
      {["content", platformPoint, "official"].map((point) => (
        <StepPoint
          key={point}
          icon={ICON_BY_POINT[point]}
          title={t(`notifications.onboarding.${point}.title`)}
          text={t(`notifications.onboarding.${point}.text`)}
        />
      ))}
    </StepLayout>
  );
}
