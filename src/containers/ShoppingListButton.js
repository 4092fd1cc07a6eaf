import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import { useLinks } from "~/hooks/useLinks";
import { usePreparedness } from "~/hooks/usePreparedness";
import { formatShoppingList } from "~/preparedness/format";
import { summarizeProgress } from "~/preparedness/progress";

/** Shares the unticked items of `checklists`. Renders nothing when there are none. */
export default function ShoppingListButton({ checklists }) {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  const { progress, household } = usePreparedness();
  if (summarizeProgress(checklists, progress).isComplete) return null;

  return (
    <Button
      icon="share-variant"
      label={t("prepare.shoppingList.share")}
      onPress={() =>
        shareText(formatShoppingList(checklists, { progress, household }, t))
      }
    />
  );
}
