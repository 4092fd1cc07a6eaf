import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useNow } from "~/hooks/useNow";
import { useOpenItem } from "~/hooks/useOpenItem";
import { useShareItem } from "~/hooks/useShareItem";
import { formatArea, formatTime, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";
import { LEVEL_STYLES } from "~/theme";

const { fill, text: textColor, icon } = LEVEL_STYLES.vma;

/** An active VMA with its whole text: instructions are never truncated. */
export default function VmaBanner({ item }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const openItem = useOpenItem();
  const shareItem = useShareItem();
  const hasLargeText = useHasLargeText();
  const { title, body } = getItemText(item, i18n.language);

  return (
    <Card
      style={styles.banner}
      contentStyle={styles.content}
      testID="home-vma-banner"
    >
      <View style={[styles.heading, hasLargeText && styles.stackedHeading]}>
        <Icon name={icon} size={30} color={textColor} />
        <Text isHeading variant="title" color={textColor} style={styles.title}>
          {title}
        </Text>
      </View>
      {body !== "" && <Text color={textColor}>{body}</Text>}
      <Text variant="secondary" color={textColor}>
        {joinFacts([
          formatArea(item, t),
          formatTime(item.updatedAt, now, t),
          getItemSourceName(item, t),
        ])}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t("home.vma.details")}
          palette={{ fill: textColor, text: fill }}
          style={styles.primaryAction}
          onPress={() => openItem(item)}
        />
        <Button
          icon="share-variant"
          label={t("common.share")}
          palette={{ text: textColor, border: textColor }}
          style={styles.secondaryAction}
          onPress={() => shareItem(item)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: fill },
  content: { gap: 10, padding: 18 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  stackedHeading: { flexDirection: "column", alignItems: "stretch", gap: 4 },
  title: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12, marginTop: 4 },
  primaryAction: { flexGrow: 10 },
  secondaryAction: { flexGrow: 1 },
});
