import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import NumbersRow from "~/containers/NumbersRow";
import { getChecklist } from "~/preparedness/checklists";

/** Links from `guide` to the shelters, checklists and numbers that its steps call for. */
export default function RelatedCard({ guide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowCard>
      {guide.hasShelterLink && (
        <ListRow
          icon="shield-home-outline"
          title={t("guides.findShelter")}
          onPress={() => navigation.popTo("Tabs", { screen: "Shelters" })}
        />
      )}
      {guide.checklistIds.map((checklistId) => (
        <ListRow
          key={checklistId}
          icon={getChecklist(checklistId).icon}
          title={t(`checklists.list.${checklistId}.title`)}
          description={t("guides.checklist")}
          onPress={() => navigation.navigate("Checklist", { checklistId })}
        />
      ))}
      <NumbersRow />
    </RowCard>
  );
}
