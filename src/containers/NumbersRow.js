import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import { joinFacts } from "~/i18n/format";
import { PHONE_NUMBERS } from "~/preparedness/phoneNumbers";

/** A ListRow that names the important numbers and opens their screen. */
export default function NumbersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="phone-outline"
      title={t("prepare.numbers.title")}
      description={joinFacts(PHONE_NUMBERS.map(({ number }) => number))}
      onPress={() => navigation.navigate("ImportantNumbers")}
    />
  );
}
