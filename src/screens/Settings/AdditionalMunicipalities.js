import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "~/components/IconButton";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import MunicipalityPicker from "~/containers/MunicipalityPicker";
import { useAppStore } from "~/hooks/useAppStore";

const MAX_MUNICIPALITY_COUNT = 5;

export default function AdditionalMunicipalities() {
  const { t } = useTranslation();
  const codes = useAppStore(
    "settings",
    (settings) => settings.additionalMunicipalityCodes,
  );
  const updateSettings = useAppStore("settings", (settings) => settings.update);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const setCodes = (additionalMunicipalityCodes) =>
    updateSettings({ additionalMunicipalityCodes });

  function addCode(code) {
    setIsPickerOpen(false);
    if (!codes.includes(code)) setCodes([...codes, code]);
  }

  function renderRow(code) {
    const { name } = getMunicipality(code);
    return (
      <ListRow
        key={code}
        icon="map-marker-outline"
        title={name}
        description={t("notifications.additional.subtitle")}
        trailing={
          <IconButton
            icon="close"
            label={t("settings.additional.remove", { name })}
            color="onSurfaceVariant"
            style={styles.removeButton}
            onPress={() => setCodes(codes.filter((other) => other !== code))}
          />
        }
      />
    );
  }

  return (
    <>
      <RowCard>
        {codes.map(renderRow)}
        {codes.length < MAX_MUNICIPALITY_COUNT ? (
          <ListRow
            icon="map-marker-plus-outline"
            title={t("settings.additional.add")}
            description={t("settings.additional.purpose")}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <ListRow
            icon="information-outline"
            title={t("settings.additional.limit", {
              count: MAX_MUNICIPALITY_COUNT,
            })}
            description={t("settings.additional.limitAdvice")}
          />
        )}
      </RowCard>
      {isPickerOpen && (
        <MunicipalityPicker
          title={t("settings.additional.pickerTitle")}
          selectedCodes={codes}
          onSelect={addCode}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

// Aligns the icon with the other rows' chevrons, and keeps the row as high as they are.
const styles = StyleSheet.create({
  removeButton: { marginRight: -12, marginVertical: -4 },
});
