import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";

export default function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle>{t("settings.app")}</SectionTitle>
      <RowCard>
        <ListRow
          icon="refresh"
          title={t("settings.refresh.title")}
          description={t("settings.refresh.text")}
        />
        <ListRow
          icon="information-outline"
          title={t("settings.about.title")}
          description={t("settings.about.summary")}
          onPress={() => navigation.navigate("About")}
        />
      </RowCard>
    </>
  );
}
