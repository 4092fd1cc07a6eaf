import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChipRow from "~/components/ChipRow";
import { LAYERS } from "~/map/layers";

export default function LayerChips({ layers, onToggle }) {
  const { t } = useTranslation();
  return (
    <ChipRow
      options={LAYERS.map(({ name, icon }) => ({
        value: name,
        label: t(`map.layer.${name}`),
        icon,
      }))}
      selectedValues={Object.keys(layers).filter((name) => layers[name])}
      style={styles.row}
      onSelect={onToggle}
    />
  );
}

const styles = StyleSheet.create({ row: { marginTop: 6 } });
