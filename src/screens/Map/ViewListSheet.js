import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import Sheet from "~/components/Sheet";
import StateMessage from "~/components/StateMessage";
import Text from "~/components/Text";
import FireRiskBadge from "~/containers/FireRiskSheet/FireRiskBadge";
import { useDatasetState } from "~/hooks/useDatasetState";
import { useHasFireRiskToday } from "~/hooks/useFireRiskIndexes";
import { useWarningFreshness } from "~/hooks/useWarningStatus";
import { formatInteger } from "~/i18n/format";
import { getLayerDatasetNames } from "~/map/layers";
import { PIN_TYPE_BY_LAYER } from "~/map/pins";
import {
  listMembersInView,
  listMunicipalitiesInView,
} from "~/map/viewContents";
import { SCREEN_PADDING } from "~/theme";
import MemberRow from "./MemberRow";
import PagedRows from "./PagedRows";

const INITIAL_ROW_COUNT = 5;

function Section({ layer, count, note, children }) {
  const { t } = useTranslation();
  const title = t(`map.layer.${layer}`);
  return (
    <View style={styles.section}>
      <SectionTitle style={styles.title}>
        {count ? `${title} (${formatInteger(count, t)})` : title}
      </SectionTitle>
      {note && (
        <Text variant="note" style={styles.note}>
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

function WarningSection({ items, renderRow }) {
  const { t } = useTranslation();
  const isFresh = useWarningFreshness() === "fresh";
  const emptyNote = items.length === 0 && t("map.list.empty.warnings");
  return (
    <Section
      layer="warnings"
      count={items.length}
      note={isFresh ? emptyNote : t("common.unavailable.warningAdvice")}
    >
      <PagedRows values={items} renderRow={renderRow} />
    </Section>
  );
}

function PointSection({ layer, pointSet, viewport, renderRow }) {
  const { t } = useTranslation();
  const state = useDatasetState(getLayerDatasetNames({ [layer]: true }));
  const { count, members } = useMemo(
    () =>
      pointSet
        ? listMembersInView(pointSet, viewport)
        : { count: 0, members: [] },
    [pointSet, viewport],
  );

  function getNote() {
    if (members.length > 0) return null;
    if (count > 0) return t("map.list.zoomIn");
    if (state === "ready" && pointSet) return t(`map.list.empty.${layer}`);
    return ["ready", "loading"].includes(state)
      ? t("common.loading")
      : t(`common.unavailable.${state}.title`);
  }

  return (
    <Section layer={layer} count={count} note={getNote()}>
      <PagedRows
        values={members}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={renderRow}
      />
    </Section>
  );
}

function FireRiskSection({ indexByCode, viewport, onSelect }) {
  const { t } = useTranslation();
  const hasData = useHasFireRiskToday();
  const municipalities = useMemo(
    () => listMunicipalitiesInView(viewport).map((id) => ({ id })),
    [viewport],
  );
  return (
    <Section
      layer="fireRisk"
      note={municipalities.length === 0 && t("map.list.empty.fireRisk")}
    >
      <PagedRows
        values={municipalities}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={({ id: code }) => (
          <ListRow
            title={getMunicipality(code).name}
            description={t(
              hasData
                ? `fire.levels.${indexByCode[code] ?? "none"}`
                : "common.noData",
            )}
            trailing={<FireRiskBadge index={indexByCode[code]} />}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </Section>
  );
}

/** Everything in view as a list, which is how a screen reader reads the map. */
export default function ViewListSheet({
  viewport,
  layers,
  data,
  areaItems,
  onSelectMunicipality,
  ...rowProps
}) {
  const { t } = useTranslation();
  const renderRow = (member) => <MemberRow member={member} {...rowProps} />;
  const pointLayers = Object.keys(PIN_TYPE_BY_LAYER).filter(
    (layer) => layers[layer],
  );

  return (
    <Sheet
      isFlush
      title={t("map.list.title")}
      testID="map-list-sheet"
      onDismiss={rowProps.onDismiss}
    >
      {layers.warnings && (
        <WarningSection items={areaItems} renderRow={renderRow} />
      )}
      {layers.fireRisk && (
        <FireRiskSection
          indexByCode={data.fireRiskIndexes}
          viewport={viewport}
          onSelect={onSelectMunicipality}
        />
      )}
      {pointLayers.map((layer) => (
        <PointSection
          key={layer}
          layer={layer}
          pointSet={data.pointSets.find((pointSet) => pointSet.layer === layer)}
          viewport={viewport}
          renderRow={renderRow}
        />
      ))}
      {!Object.values(layers).includes(true) && (
        <StateMessage
          icon="layers-off-outline"
          title={t("map.list.noLayers.title")}
          text={t("map.list.noLayers.text")}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: 8 },
  title: { marginHorizontal: SCREEN_PADDING, marginBottom: 0 },
  note: { marginHorizontal: SCREEN_PADDING, marginVertical: 6 },
});
