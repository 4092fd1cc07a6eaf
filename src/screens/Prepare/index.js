import { useTranslation } from "react-i18next";
import HeaderActions from "~/components/HeaderActions";
import IconButton from "~/components/IconButton";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import SectionTitle from "~/components/SectionTitle";
import AdviceSources from "~/containers/AdviceSources";
import GuideList from "~/containers/GuideList";
import NumbersRow from "~/containers/NumbersRow";
import ShoppingListButton from "~/containers/ShoppingListButton";
import { usePreparedness } from "~/hooks/usePreparedness";
import { CHECKLISTS } from "~/preparedness/checklists";
import { isChecklistCounted, summarizeProgress } from "~/preparedness/progress";
import ChecklistRow from "./ChecklistRow";
import OverviewHero from "./OverviewHero";

export default function Prepare({ navigation }) {
  const { t } = useTranslation();
  const { progress, household } = usePreparedness();
  const countedChecklists = CHECKLISTS.filter((checklist) =>
    isChecklistCounted(checklist, household),
  );
  const summary = summarizeProgress(countedChecklists, progress);
  const openSignals = () => navigation.navigate("Signals");

  // The checklists fill the first screen, and these two must be reachable without scrolling.
  const actions = (
    <HeaderActions>
      <IconButton
        icon="bullhorn-outline"
        label={t("signals.title")}
        color="onHeader"
        onPress={openSignals}
      />
      <IconButton
        icon="phone-outline"
        label={t("prepare.numbers.title")}
        color="onHeader"
        onPress={() => navigation.navigate("ImportantNumbers")}
      />
    </HeaderActions>
  );

  return (
    <Screen
      title={t("common.tab.Prepare")}
      actions={actions}
      testID="prepare-screen"
    >
      <ScrollContent hero={<OverviewHero summary={summary} />}>
        <RowCard>
          {CHECKLISTS.map((checklist) => (
            <ChecklistRow key={checklist.id} checklist={checklist} />
          ))}
        </RowCard>
        <ShoppingListButton checklists={countedChecklists} />
        <SectionTitle>{t("prepare.emergencySection")}</SectionTitle>
        <RowCard>
          <ListRow
            icon="bullhorn-outline"
            title={t("signals.title")}
            description={t("signals.description")}
            onPress={openSignals}
          />
          <NumbersRow />
        </RowCard>
        <GuideList />
        <AdviceSources sourceIds={["brochure", "crisisPortal"]} />
      </ScrollContent>
    </Screen>
  );
}
