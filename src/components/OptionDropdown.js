import { useState } from "react";
import DropdownButton from "./DropdownButton";
import RadioRow from "./RadioRow";
import Sheet from "./Sheet";

/** A header control that picks one of `options` (`{ value, label }[]`) in a sheet. */
export default function OptionDropdown({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <DropdownButton
        label={options.find((option) => option.value === value).label}
        hint={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isFlush title={title} onDismiss={() => setIsOpen(false)}>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
