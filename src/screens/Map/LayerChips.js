import { useTranslation } from "react-i18next";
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
      onSelect={onToggle}
    />
  );
}
