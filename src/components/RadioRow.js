import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is one choice among several. */
export default function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      accessibilityRole="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? "primary" : "outline"}
        />
      }
      {...props}
    />
  );
}
