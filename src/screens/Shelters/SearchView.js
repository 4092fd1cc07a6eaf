import {
  createSearchIndex,
  parseSearchTerms,
  searchShelters,
} from "@vardkase/domain/shelters/search.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import SearchField from "~/components/SearchField";
import StateMessage from "~/components/StateMessage";
import { useBackButton } from "~/hooks/useBackButton";
import { SCREEN_PADDING } from "~/theme";
import ShelterList from "./ShelterList";

function getGroupTitle({ isLocal, isStreetOnly }, municipality, t) {
  const otherScope = municipality ? "other" : "country";
  const titles = isStreetOnly ? "streetTitle" : "title";
  return t(`shelters.search.${titles}.${isLocal ? "local" : otherScope}`, {
    name: municipality?.name,
  });
}

/** Address search over the whole register, on the device. */
export default function SearchView({
  register,
  origin: { position, municipality },
  onClose,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const searchIndex = useMemo(() => createSearchIndex(register), [register]);
  const sections = useMemo(
    () =>
      searchShelters(register, searchIndex, {
        terms,
        position,
        municipalityCode: municipality?.code,
      }).map((group) => ({
        title: getGroupTitle(group, municipality, t),
        rowIndices: group.rowIndices,
      })),
    [register, searchIndex, terms, position, municipality, t],
  );
  const emptyState = terms.length === 0 ? "start" : "noMatch";
  useBackButton(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.view}>
      <SearchField
        autoFocus
        label={t("shelters.search.field")}
        value={query}
        style={styles.field}
        onChangeText={setQuery}
      />
      <ShelterList
        // A new search starts at the top.
        key={deferredQuery}
        register={register}
        sections={sections}
        position={position}
        municipalityCode={municipality?.code}
        ListEmptyComponent={
          <StateMessage
            icon="home-search-outline"
            title={t(`shelters.search.${emptyState}.title`, {
              query: deferredQuery.trim(),
            })}
            text={t(`shelters.search.${emptyState}.text`)}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  field: { marginHorizontal: SCREEN_PADDING, marginTop: 12, marginBottom: 4 },
});
