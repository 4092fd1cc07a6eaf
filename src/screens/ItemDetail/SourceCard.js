import { getDisplayHost, isHttpUrl } from "@vardkase/domain/urls.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import { useLinks } from "~/hooks/useLinks";
import { useNow } from "~/hooks/useNow";
import { formatTime, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";

export default function SourceCard({ item }) {
  const { t } = useTranslation();
  const now = useNow();
  const { openWebUrl } = useLinks();
  const publishedTime = formatTime(item.publishedAt, now, t);
  const updatedTime = formatTime(item.updatedAt, now, t);

  return (
    <Card>
      <Text variant="cardTitle">
        {t("item.source", { source: getItemSourceName(item, t) })}
      </Text>
      <Text variant="secondary">
        {joinFacts([
          t("item.published", { time: publishedTime }),
          updatedTime !== publishedTime &&
            t("item.updated", { time: updatedTime }),
        ])}
      </Text>
      {isHttpUrl(item.sourceUrl) && (
        <Button
          accessibilityRole="link"
          mode="tonal"
          label={t("item.openSource", { host: getDisplayHost(item.sourceUrl) })}
          trailingIcon="open-in-new"
          style={styles.button}
          onPress={() => openWebUrl(item.sourceUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 12 } });
