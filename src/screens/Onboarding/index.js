import { useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useAppStore } from "~/hooks/useAppStore";
import LocationStep from "./LocationStep";
import NotificationStep from "./NotificationStep";
import WelcomeStep from "./WelcomeStep";

const STEPS = [WelcomeStep, LocationStep, NotificationStep];

export default function Onboarding() {
  const [stepIndex, setStepIndex] = useState(0);
  const updateSettings = useAppStore("settings", (settings) => settings.update);
  const Step = STEPS[stepIndex];

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        setStepIndex(stepIndex - 1);
        return true;
      },
    );
    return () => subscription.remove();
  }, [stepIndex]);

  function completeStep() {
    if (stepIndex === STEPS.length - 1) updateSettings({ onboarded: true });
    else setStepIndex(stepIndex + 1);
  }

  return (
    <Step
      progress={{ stepIndex, stepCount: STEPS.length }}
      onComplete={completeStep}
    />
  );
}
