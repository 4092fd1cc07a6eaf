import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import Stepper from "~/components/Stepper";
import { usePreparedness } from "~/hooks/usePreparedness";
import { formatItemAmounts } from "~/preparedness/format";
import { HOUSEHOLD_LIMITS } from "~/preparedness/household";

/** Edits the household's size and shows the amounts that follow from it. Each step is saved at once. */
export default function HouseholdSheet({ onDismiss }) {
  const { t } = useTranslation();
  const { household, adjustHousehold } = usePreparedness();
  const { drinkingWater, banknotes } = formatItemAmounts(household, t);

  return (
    <Sheet
      title={t("prepare.household.title")}
      testID="household-sheet"
      onDismiss={onDismiss}
    >
      {Object.entries(HOUSEHOLD_LIMITS).map(([field, limits]) => (
        <Stepper
          key={field}
          label={t(`prepare.household.${field}.label`)}
          decreaseLabel={t(`prepare.household.${field}.decrease`)}
          increaseLabel={t(`prepare.household.${field}.increase`)}
          value={household[field]}
          onStep={(delta) => adjustHousehold(field, delta)}
          {...limits}
        />
      ))}
      <Notice
        icon="calendar-week-outline"
        title={t("prepare.household.weekTitle")}
        text={t("prepare.household.amounts", {
          water: drinkingWater,
          cash: banknotes,
        })}
      />
      <Button label={t("prepare.household.done")} onPress={onDismiss} />
    </Sheet>
  );
}
