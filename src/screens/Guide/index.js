import { useTranslation } from "react-i18next";
import Hero from "~/components/Hero";
import Notice from "~/components/Notice";
import RowCard from "~/components/RowCard";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import Text from "~/components/Text";
import AdviceSources from "~/containers/AdviceSources";
import { getGuide } from "~/preparedness/guides";
import RelatedCard from "./RelatedCard";
import StepRow from "./StepRow";

export default function Guide({ route }) {
  const { t } = useTranslation();
  const guide = getGuide(route.params.guideId);
  const { title, intro, steps, note } = t(`guides.guide.${guide.id}`, {
    returnObjects: true,
  });
  const hero = (
    <Hero>
      <Text color="onHeader">{intro}</Text>
    </Hero>
  );

  return (
    <Screen title={title} testID="guide-screen">
      <ScrollContent hero={hero}>
        <RowCard>
          {steps.map((step, index) => (
            <StepRow key={step.title} number={index + 1} {...step} />
          ))}
        </RowCard>
        <Notice {...note} />
        <RelatedCard guide={guide} />
        <AdviceSources sourceIds={guide.sourceIds} />
      </ScrollContent>
    </Screen>
  );
}
