import { getDistanceMeters } from "@vardkase/domain/shelters/nearest.js";
import { getShelter } from "@vardkase/domain/shelters/register.js";
import { useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import CardList from "~/components/CardList";
import SectionTitle from "~/components/SectionTitle";
import { CARD_GAP, SCREEN_PADDING } from "~/theme";
import ShelterRow from "./ShelterRow";
import ShelterSheet from "./ShelterSheet";

// An entry is a section's title, or a row index. A Shelter is made only for a row on screen.
const isTitle = (entry) => typeof entry === "string";
const isRowIndex = (entry) => typeof entry === "number";
const getEntryType = (entry) => typeof entry;

/**
 * A virtualised list of `sections`, each `{ title, rowIndices }`, as cards. A row shows its distance
 * from `position`, if any, and names its municipality unless that is `municipalityCode`.
 */
export default function ShelterList({
  register,
  sections,
  position,
  municipalityCode,
  header,
  footer,
  ...listProps
}) {
  const [selectedShelter, setSelectedShelter] = useState(null);
  const entries = useMemo(
    () =>
      sections
        .filter(({ rowIndices }) => rowIndices.length > 0)
        .flatMap(({ title, rowIndices }) => [title, ...rowIndices]),
    [sections],
  );

  function selectShelter(shelter) {
    Keyboard.dismiss();
    setSelectedShelter(shelter);
  }

  function renderItem({ item: entry, index }) {
    if (isTitle(entry)) {
      return (
        <View style={styles.title}>
          <SectionTitle>{entry}</SectionTitle>
        </View>
      );
    }
    const shelter = getShelter(register, entry);
    return (
      <ShelterRow
        shelter={shelter}
        distanceMeters={position ? getDistanceMeters(position, shelter) : null}
        hasMunicipality={shelter.municipalityCode !== municipalityCode}
        isFirst={!isRowIndex(entries[index - 1])}
        isLast={!isRowIndex(entries[index + 1])}
        onPress={() => selectShelter(shelter)}
      />
    );
  }

  return (
    <>
      <CardList
        data={entries}
        keyExtractor={String}
        getItemType={getEntryType}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          header && <View style={styles.cards}>{header}</View>
        }
        ListFooterComponent={
          footer && <View style={styles.cards}>{footer}</View>
        }
        {...listProps}
      />
      {selectedShelter && (
        <ShelterSheet
          shelter={selectedShelter}
          position={position}
          onDismiss={() => setSelectedShelter(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingTop: SCREEN_PADDING },
  title: { paddingVertical: CARD_GAP },
});
