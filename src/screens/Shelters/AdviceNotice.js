import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Divider from "~/components/Divider";
import ListRow from "~/components/ListRow";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import LinkRow from "~/containers/LinkRow";
import { CARD_RADIUS } from "~/theme";

const ADVICE_URL =
  "https://www.mcf.se/sv/rad-till-privatpersoner/skyddsrum-utrymning-och-varningssystem/bra-att-veta-om-skyddsrum/";

const ICON_BY_TOPIC = {
  vma: "bullhorn-outline",
  readiness: "clock-outline",
  assignment: "account-group-outline",
  sign: "triangle-outline",
  supplies: "bag-personal-outline",
  alternatives: "home-floor-b",
};

/** The essentials about shelters, which open a sheet with the rest. */
export default function AdviceNotice() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TouchableRipple
        accessibilityRole="button"
        borderless
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Notice
          text={
            <>
              {t("shelters.advice.summary")}{" "}
              <Text variant="label" color="primary">
                {t("shelters.advice.more")}
              </Text>
            </>
          }
        />
      </TouchableRipple>
      {isOpen && (
        <Sheet
          isFlush
          title={t("shelters.advice.title")}
          testID="shelter-advice-sheet"
          onDismiss={() => setIsOpen(false)}
        >
          {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`shelters.advice.${topic}.title`)}
              description={t(`shelters.advice.${topic}.text`)}
            />
          ))}
          <Divider />
          <LinkRow title={t("shelters.advice.link")} url={ADVICE_URL} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: CARD_RADIUS } });
