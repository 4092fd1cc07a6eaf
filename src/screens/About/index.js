import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Hero from "~/components/Hero";
import ListRow from "~/components/ListRow";
import Logo from "~/components/Logo";
import RowCard from "~/components/RowCard";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import LinkRow from "~/containers/LinkRow";
import { useRuntime } from "~/hooks/useRuntime";
import { boundaries } from "~/location/boundaries";
import { getCredits, SOURCES } from "./links";

const STATEMENTS = [
  { key: "independence", icon: "scale-balance" },
  { key: "emergency", icon: "phone-alert-outline" },
];

const PRIVACY_FACTS = [
  { key: "location", icon: "lock-outline" },
  { key: "server", icon: "incognito" },
  { key: "map", icon: "map-outline" },
];

/** A card of the catalogue's `group`. A row with a `url` is a link. */
function AboutCard({ group, rows }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      {rows.map(({ key, icon, url }) => {
        const title = t(`settings.about.${group}.${key}.title`);
        const text = t(`settings.about.${group}.${key}.text`);
        return url ? (
          <LinkRow
            key={key}
            url={url}
            icon={icon}
            title={title}
            description={text}
          />
        ) : (
          <ListRow key={key} icon={icon} title={title} style={styles.paragraph}>
            <Text variant="note">{text}</Text>
          </ListRow>
        );
      })}
    </RowCard>
  );
}

export default function About() {
  const { t } = useTranslation();
  const { version } = useRuntime().services.config;

  const hero = (
    <Hero style={styles.hero}>
      <Logo size={72} />
      <Text color="onHeader" weight="semibold" style={styles.centered}>
        {t("onboarding.welcome.tagline")}
      </Text>
      <Text variant="note" color="onHeaderVariant">
        {t("settings.about.version", { version })}
      </Text>
    </Hero>
  );

  return (
    <Screen title={t("settings.about.title")} testID="about-screen">
      <ScrollContent hero={hero}>
        <AboutCard group="statements" rows={STATEMENTS} />
        <SectionTitle>{t("settings.about.sources.title")}</SectionTitle>
        <AboutCard group="sources" rows={SOURCES} />
        <SectionTitle>{t("settings.about.privacy.title")}</SectionTitle>
        <AboutCard group="privacy" rows={PRIVACY_FACTS} />
        <SectionTitle>{t("settings.about.credits.title")}</SectionTitle>
        <AboutCard
          group="credits"
          rows={getCredits(boundaries.boundarySource)}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 2, paddingBottom: 8 },
  centered: { textAlign: "center" },
  paragraph: { alignItems: "flex-start", paddingVertical: 14 },
});
