import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";
import { GUIDES } from "~/preparedness/guides";

export default function GuideList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t("prepare.guideSection")}</SectionTitle>
      <RowCard>
        {GUIDES.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`guides.guide.${id}.title`)}
            description={t(`guides.guide.${id}.description`)}
            onPress={() => navigation.navigate("Guide", { guideId: id })}
          />
        ))}
      </RowCard>
    </>
  );
}
