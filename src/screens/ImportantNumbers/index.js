import { useTranslation } from "react-i18next";
import ListNote from "~/components/ListNote";
import Notice from "~/components/Notice";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import AdviceSources from "~/containers/AdviceSources";
import { PHONE_NUMBERS } from "~/preparedness/phoneNumbers";
import NumberCard from "./NumberCard";

export default function ImportantNumbers() {
  const { t } = useTranslation();
  return (
    <Screen title={t("prepare.numbers.title")} testID="numbers-screen">
      <ScrollContent>
        {PHONE_NUMBERS.map((phoneNumber) => (
          <NumberCard key={phoneNumber.id} {...phoneNumber} />
        ))}
        <ListNote>{t("prepare.numbers.dialNote")}</ListNote>
        <Notice
          icon="message-text-outline"
          title={t("prepare.numbers.sms.title")}
          text={t("prepare.numbers.sms.text")}
        />
        <AdviceSources sourceIds={["sosAlarm"]} />
      </ScrollContent>
    </Screen>
  );
}
