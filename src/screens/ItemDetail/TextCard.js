import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useItemBadges } from "~/containers/ItemBadges";
import { useNow } from "~/hooks/useNow";
import { formatValidity } from "~/i18n/format";
import TrafficFacts from "./TrafficFacts";

/** The body unchanged, with the source's own section headings in bold. */
function Body({ body, headings = [], language }) {
  return (
    <Text selectable accessibilityLanguage={language}>
      {body.split(/(\r?\n)/).map((line, index) =>
        headings.includes(line) ? (
          <Text key={index} weight="bold">
            {line}
          </Text>
        ) : (
          line
        ),
      )}
    </Text>
  );
}

export default function TextCard({ item, isRemoved }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const badges = useItemBadges(item);
  const { title, body } = getItemText(item, i18n.language);
  const isTranslated = i18n.language in item.translations;
  const textLanguage = isTranslated ? i18n.language : "sv";
  const validity = formatValidity(item, now, t);

  return (
    <Card contentStyle={styles.card}>
      {!isRemoved && badges.length > 0 && (
        <View style={styles.badges}>{badges}</View>
      )}
      <Text
        isHeading
        selectable
        variant="title"
        accessibilityLanguage={textLanguage}
      >
        {title}
      </Text>
      {validity && (
        <View style={styles.validity}>
          <Icon name="clock-outline" size={18} color="onSurfaceVariant" />
          <Text variant="note" style={styles.validityText}>
            {validity}
          </Text>
        </View>
      )}
      {body !== "" && (
        <Body body={body} headings={item.headings} language={textLanguage} />
      )}
      {item.source === "traffic" && <TrafficFacts item={item} />}
      {textLanguage !== i18n.language && (
        <Text variant="secondary">{t("item.swedishOnly")}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  validity: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginBottom: 4,
  },
  validityText: { flex: 1 },
});
