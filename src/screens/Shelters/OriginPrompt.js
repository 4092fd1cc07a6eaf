import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import ScrollContent from "~/components/ScrollContent";
import StateMessage from "~/components/StateMessage";
import { useAppStore } from "~/hooks/useAppStore";
import AdviceNotice from "./AdviceNotice";
import LocateButton from "./LocateButton";
import RegisterStatus from "./RegisterStatus";
import { useMapLinks } from "./useMapLinks";

/** Shown while neither a position nor a municipality is known. */
export default function OriginPrompt({ onLocate, onOpenPicker }) {
  const { t } = useTranslation();
  const { showMunicipality } = useMapLinks();
  const locationStatus = useAppStore("location", (state) => state.status);

  return (
    <ScrollContent>
      <RegisterStatus />
      <StateMessage
        icon="map-marker-question-outline"
        title={t("shelters.whereAreYou")}
        text={t(`shelters.location.${locationStatus}`)}
      >
        <View style={styles.actions}>
          <Button
            icon="format-list-bulleted"
            label={t("common.picker.title")}
            onPress={onOpenPicker}
          />
          <Button
            mode="text"
            icon="map-outline"
            label={t("shelters.searchMap")}
            onPress={() => showMunicipality(null)}
          />
          <LocateButton mode="text" onLocate={onLocate} />
        </View>
      </StateMessage>
      <AdviceNotice />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ actions: { maxWidth: "100%", gap: 4 } });
