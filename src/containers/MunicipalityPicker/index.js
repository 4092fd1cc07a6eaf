import {
  getCounty,
  searchMunicipalities,
} from "@vardkase/domain/municipalities.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppModal from "~/components/AppModal";
import Divider from "~/components/Divider";
import Header from "~/components/Header";
import Notice from "~/components/Notice";
import RadioRow from "~/components/RadioRow";
import SearchField from "~/components/SearchField";
import StateMessage from "~/components/StateMessage";
import { useSideInsets } from "~/hooks/useSideInsets";
import { createThemedStyles, SCREEN_PADDING } from "~/theme";

/**
 * The app's one municipality picker, a full-screen modal shown while it is mounted.
 * `message` says why it opened, and `header` is a row above the list until the user searches.
 */
export default function MunicipalityPicker({
  title,
  message,
  header,
  selectedCodes = [],
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const municipalities = useMemo(() => searchMunicipalities(query), [query]);

  function renderItem({ item: { code, name, countyCode } }) {
    return (
      <RadioRow
        title={name}
        description={getCounty(countyCode).name}
        isSelected={selectedCodes.includes(code)}
        onPress={() => onSelect(code)}
      />
    );
  }

  const introduction = (
    <>
      {message && (
        <View style={styles.message}>
          <Notice text={message} />
        </View>
      )}
      {header}
      {header && <Divider />}
    </>
  );

  return (
    <AppModal animationType="slide" onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, sideInsets]}
        testID="municipality-picker"
      >
        <Header title={title ?? t("common.picker.title")} onBack={onDismiss} />
        <SearchField
          label={t("common.picker.search")}
          value={query}
          style={styles.search}
          onChangeText={setQuery}
        />
        <FlatList
          data={municipalities}
          keyExtractor={({ code }) => code}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom }}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={query === "" ? introduction : null}
          ListEmptyComponent={
            <StateMessage
              icon="map-search-outline"
              title={t("common.picker.noMatch", { query: query.trim() })}
              text={t("common.picker.noMatchAdvice")}
            />
          }
        />
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  search: { marginHorizontal: SCREEN_PADDING, marginVertical: 12 },
  message: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
}));
