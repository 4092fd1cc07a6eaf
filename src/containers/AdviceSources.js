import { useTranslation } from "react-i18next";
import ListNote from "~/components/ListNote";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";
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
      <ListNote>
        {t("prepare.sources.disclaimer", { version: CONTENT_VERSION })}
      </ListNote>
    </>
  );
}
