import { useTranslation } from "react-i18next";
import Notice from "~/components/Notice";
import RowCard from "~/components/RowCard";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import AdviceSources from "~/containers/AdviceSources";
import ShoppingListButton from "~/containers/ShoppingListButton";
import { usePreparedness } from "~/hooks/usePreparedness";
import { getChecklist } from "~/preparedness/checklists";
import { formatItemAmounts } from "~/preparedness/format";
import { isChecklistCounted, summarizeProgress } from "~/preparedness/progress";
import ChecklistHero from "./ChecklistHero";
import ItemRow from "./ItemRow";
import ResetButton from "./ResetButton";

export default function Checklist({ route }) {
  const { t } = useTranslation();
  const { progress, household, toggleItem, resetChecklist } = usePreparedness();
  const checklist = getChecklist(route.params.checklistId);
  const title = t(`checklists.list.${checklist.id}.title`);
  const summary = summarizeProgress([checklist], progress);
  const amountByItemId = formatItemAmounts(household, t);

  const hero = (
    <ChecklistHero
      intro={t(`checklists.list.${checklist.id}.intro`)}
      summary={summary}
      dependsOnHousehold={
        checklist.requiresPets ||
        checklist.itemIds.some((itemId) => itemId in amountByItemId)
      }
    />
  );

  return (
    <Screen title={title} testID="checklist-screen">
      <ScrollContent hero={hero}>
        {!isChecklistCounted(checklist, household) && (
          <Notice text={t("prepare.checklist.notCountedNotice")} />
        )}
        <RowCard>
          {checklist.itemIds.map((itemId) => (
            <ItemRow
              key={itemId}
              itemId={itemId}
              amount={amountByItemId[itemId]}
              isDone={itemId in progress}
              onToggle={() => toggleItem(itemId)}
            />
          ))}
        </RowCard>
        <ShoppingListButton checklists={[checklist]} />
        <ResetButton
          title={title}
          doneCount={summary.doneCount}
          onReset={() => resetChecklist(checklist)}
        />
        <AdviceSources sourceIds={checklist.sourceIds} />
      </ScrollContent>
    </Screen>
  );
}
