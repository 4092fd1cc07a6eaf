import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import { CONTENT_VERSION, getSourceUrl } from "~/preparedness/sources";
import LinkRow from "./LinkRow";

/** Ends a screen of advice: links to the pages `sourceIds`, and says that the advice is the app's own summary. */
export default function AdviceSources({ sourceIds }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <SectionTitle>{t("prepare.sources.title")}</SectionTitle>
      <RowCard>
        {sourceIds.map((sourceId) => (
          <LinkRow
            key={sourceId}
            title={t(`prepare.sources.${sourceId}`)}
            url={getSourceUrl(sourceId, i18n.language)}
          />
        ))}
      </RowCard>
      <Text variant="secondary" style={styles.disclaimer}>
        {t("prepare.sources.disclaimer", { version: CONTENT_VERSION })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ disclaimer: { marginHorizontal: 4 } });
