import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import SignalTimeline from "./SignalTimeline";

/** A signal's pattern, meaning and what to do. The card opens the signal's guide, if it has one. */
export default function SignalCard({ signal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { id, guideId, toneSeconds, silenceSeconds, durationSeconds } = signal;
  const guideProps = guideId && {
    accessibilityHint: t("signals.guideHint"),
    onPress: () => navigation.navigate("Guide", { guideId }),
  };

  return (
    <Card
      contentStyle={styles.content}
      testID={`signals-card-${id}`}
      {...guideProps}
    >
      <View style={styles.titleLine}>
        <Text isHeading variant="title" style={styles.title}>
          {t(`signals.signal.${id}.name`)}
        </Text>
        {guideId && !hasLargeText && (
          <Icon name="chevron-right" color="onSurfaceVariant" />
        )}
      </View>
      <Text variant="note">{t(`signals.signal.${id}.meaning`)}</Text>
      <Text variant="cardTitle">{t(`signals.signal.${id}.action`)}</Text>
      <SignalTimeline signal={signal} />
      <Text variant="secondary">
        {t(`signals.signal.${id}.pattern`, {
          toneSeconds,
          silenceSeconds,
          minutes: durationSeconds / 60,
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
