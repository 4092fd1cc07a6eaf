import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import { useLinks } from "~/hooks/useLinks";
import { getDialUrl } from "~/preparedness/phoneNumbers";

const EMERGENCY_PALETTE = { fill: "primary", color: "onPrimary" };

/** A number and when to use it. The whole card opens the dialler. */
export default function NumberCard({ id, number, isEmergency }) {
  const { t } = useTranslation();
  const { openAppUrl } = useLinks();

  return (
    <Card
      accessibilityHint={t("prepare.numbers.dialHint")}
      onPress={() => openAppUrl(getDialUrl(number))}
    >
      <View style={styles.numberLine}>
        <Text variant={isEmergency ? "display" : "status"}>{number}</Text>
        <IconTile
          isRound
          name="phone"
          size={48}
          {...(isEmergency && EMERGENCY_PALETTE)}
        />
      </View>
      <Text variant="cardTitle">{t(`prepare.numbers.${id}.title`)}</Text>
      <Text variant="note">{t(`prepare.numbers.${id}.text`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  numberLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
