import { useState } from "react";
import { useAppStore } from "~/hooks/useAppStore";
import { useBackButton } from "~/hooks/useBackButton";
import LocationStep from "./LocationStep";
import NotificationStep from "./NotificationStep";
import WelcomeStep from "./WelcomeStep";

const STEPS = [WelcomeStep, LocationStep, NotificationStep];

export default function Onboarding() {
  const [stepIndex, setStepIndex] = useState(0);
  const updateSettings = useAppStore("settings", (settings) => settings.update);
  const Step = STEPS[stepIndex];

  useBackButton(stepIndex === 0 ? null : () => setStepIndex(stepIndex - 1));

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
