import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import DropdownButton from "~/components/DropdownButton";
import HeaderActions from "~/components/HeaderActions";
import IconButton from "~/components/IconButton";
import Screen from "~/components/Screen";
import MunicipalityPicker from "~/containers/MunicipalityPicker";
import { useShelterRegister } from "~/hooks/useShelterRegister";
import MunicipalityList from "./MunicipalityList";
import NearestList from "./NearestList";
import OriginPrompt from "./OriginPrompt";
import RegisterPlaceholder from "./RegisterPlaceholder";
import SearchView from "./SearchView";
import { useShelterOrigin } from "./useShelterOrigin";

function Content({ register, origin, onOpenPicker }) {
  if (register === null) return <RegisterPlaceholder />;
  if (origin.position)
    return (
      <NearestList
        register={register}
        origin={origin}
        onOpenPicker={onOpenPicker}
      />
    );
  if (origin.municipality) {
    return (
      <MunicipalityList
        key={origin.municipality.code}
        register={register}
        origin={origin}
      />
    );
  }
  return (
    <OriginPrompt
      onLocate={origin.followPosition}
      onOpenPicker={onOpenPicker}
    />
  );
}

export default function Shelters() {
  const { t } = useTranslation();
  const register = useShelterRegister();
  const origin = useShelterOrigin();
  const [isSearching, setIsSearching] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const closeSearch = () => setIsSearching(false);

  function selectMunicipality(code) {
    origin.selectMunicipality(code);
    setIsPickerOpen(false);
  }

  if (isSearching && register) {
    return (
      <Screen
        title={t("shelters.search.open")}
        testID="shelters-screen"
        onBack={closeSearch}
      >
        <SearchView register={register} origin={origin} onClose={closeSearch} />
      </Screen>
    );
  }

  const actions = register && (
    <HeaderActions>
      {!origin.position && origin.municipality && (
        <DropdownButton
          label={origin.municipality.name}
          hint={t("common.picker.change")}
          style={styles.dropdown}
          onPress={openPicker}
        />
      )}
      <IconButton
        icon="magnify"
        color="onHeader"
        label={t("shelters.search.open")}
        onPress={() => setIsSearching(true)}
      />
    </HeaderActions>
  );

  return (
    <Screen
      title={t("common.tab.Shelters")}
      actions={actions}
      testID="shelters-screen"
    >
      <Content register={register} origin={origin} onOpenPicker={openPicker} />
      {isPickerOpen && (
        <MunicipalityPicker
          selectedCodes={origin.position ? [] : [origin.municipality?.code]}
          onSelect={selectMunicipality}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dropdown: { flexShrink: 1 },
});
