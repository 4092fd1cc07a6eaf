import { getCounty } from "@vardkase/domain/municipalities.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import ActiveMunicipalityPicker from "~/containers/MunicipalityPicker/ActiveMunicipalityPicker";
import {
  useActiveMunicipality,
  useIsFollowingLocation,
} from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import StepLayout from "./StepLayout";
import StepPoint from "./StepPoint";

export default function LocationStep({ progress, onComplete }) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const municipality = useActiveMunicipality();
  const isFollowing = useIsFollowingLocation();
  const isLocating = useAppStore(
    "location",
    ({ status }) => status === "locating",
  );
  // Null while the picker is closed.
  const [picker, setPicker] = useState(null);

  async function requestLocation() {
    const status = await location.locate({ shouldPrompt: true });
    if (status !== "found")
      setPicker({ message: t(`common.location.${status}`) });
  }

  const actions = municipality ? (
    <Button label={t("onboarding.continue")} onPress={onComplete} />
  ) : (
    <>
      <Button
        icon="crosshairs-gps"
        label={t(
          isLocating ? "common.location.locating" : "onboarding.location.use",
        )}
        isLoading={isLocating}
        onPress={requestLocation}
      />
      <Button
        mode="text"
        label={t("onboarding.location.pick")}
        onPress={() => setPicker({})}
      />
    </>
  );

  return (
    <StepLayout
      icon="map-marker-radius-outline"
      title={t("onboarding.location.title")}
      subtitle={t("onboarding.location.subtitle")}
      progress={progress}
      actions={actions}
    >
      {municipality && (
        <Card isFlush aria-live="polite">
          <ListRow
            icon={isFollowing ? "crosshairs-gps" : "map-marker-outline"}
            title={municipality.name}
            description={getCounty(municipality.countyCode).name}
            trailing={
              <Text variant="label" color="primary">
                {t("onboarding.location.change")}
              </Text>
            }
            onPress={() => setPicker({})}
          />
        </Card>
      )}
      <StepPoint
        icon="lock-outline"
        title={t("onboarding.location.privacy.title")}
        text={t("onboarding.location.privacy.text")}
      />
      {(isFollowing || !municipality) && (
        <StepPoint
          icon="cellphone-marker"
          title={t("onboarding.location.foreground.title")}
          text={t("onboarding.location.foreground.text", {
            context: municipality ? "named" : undefined,
            name: municipality?.name,
          })}
        />
      )}
      {picker && (
        <ActiveMunicipalityPicker
          message={picker.message}
          onDismiss={() => setPicker(null)}
        />
      )}
    </StepLayout>
  );
}
