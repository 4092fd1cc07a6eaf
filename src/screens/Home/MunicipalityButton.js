import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import DropdownButton from "~/components/DropdownButton";
import ActiveMunicipalityPicker from "~/containers/MunicipalityPicker/ActiveMunicipalityPicker";
import {
  useActiveMunicipality,
  useIsFollowingLocation,
} from "~/hooks/useActiveMunicipality";

export default function MunicipalityButton() {
  const { t } = useTranslation();
  const municipality = useActiveMunicipality();
  const isFollowing = useIsFollowingLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <DropdownButton
        icon={isFollowing ? "crosshairs-gps" : "map-marker-outline"}
        label={municipality?.name ?? t("common.picker.title")}
        hint={t("common.picker.change")}
        variant="cardTitle"
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActiveMunicipalityPicker onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginLeft: -12 },
});
