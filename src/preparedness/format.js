import { formatInteger } from "~/i18n/format";
import { getWeeklyAmounts } from "./household";

/** Formats `household` as "2 vuxna, 1 barn". */
export function formatHousehold(household, t) {
  return Object.entries(household)
    .filter(([, count]) => count > 0)
    .map(([field, count]) => t(`prepare.household.${field}.summary`, { count }))
    .join(", ");
}

/** Returns the amount that `household` needs, by item id, for the items that have one. */
export function formatItemAmounts(household, t) {
  const amounts = getWeeklyAmounts(household);
  return {
    drinkingWater: t("prepare.amount.water", {
      min: formatInteger(amounts.minWaterLiters, t),
      max: formatInteger(amounts.maxWaterLiters, t),
    }),
    storedFood: t("prepare.amount.meals", { count: amounts.mealCount }),
    banknotes: t("prepare.amount.cash", {
      value: formatInteger(amounts.cashSek, t),
    }),
  };
}

/** Formats the unticked items of `checklists` as plain text, under the title of each list. */
export function formatShoppingList(checklists, { progress, household }, t) {
  const amountByItemId = formatItemAmounts(household, t);

  function formatLine(itemId) {
    const text = t(`checklists.item.${itemId}.text`);
    const amount = amountByItemId[itemId];
    return amount ? `• ${text}: ${amount}` : `• ${text}`;
  }

  const sections = checklists.flatMap(({ id, itemIds }) => {
    const lines = itemIds.filter((itemId) => !progress[itemId]).map(formatLine);
    return lines.length > 0
      ? [t(`checklists.list.${id}.title`), ...lines].join("\n")
      : [];
  });
  const title = t("prepare.shoppingList.title", {
    household: formatHousehold(household, t),
  });
  return [title, ...sections].join("\n\n");
}
