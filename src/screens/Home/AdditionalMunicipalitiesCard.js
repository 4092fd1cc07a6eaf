import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "~/components/Badge";
import LevelBadge from "~/components/LevelBadge";
import ListRow from "~/components/ListRow";
import RowCard from "~/components/RowCard";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useAppStore } from "~/hooks/useAppStore";
import { useWarningStatus } from "~/hooks/useWarningStatus";
import MunicipalityWarningsSheet from "./MunicipalityWarningsSheet";

const NEUTRAL = { fill: "outlineVariant", color: "onSurface" };
const BADGE_BY_STATE = {
  none: { icon: "check", fill: "successContainer", color: "success" },
  loading: { icon: "sync", ...NEUTRAL },
  unknown: { icon: "help", ...NEUTRAL },
};

function MunicipalityRow({ code }) {
  const { t } = useTranslation();
  const status = useWarningStatus(code);
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getMunicipality(code);
  const warning = status.vmas[0] ?? status.weatherWarnings[0];
  const isMaybeOutdated = warning && status.freshness === "unknown";

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={name}
        description={
          isMaybeOutdated && t("notifications.additional.maybeOutdated")
        }
        accessibilityHint={t("notifications.additional.hint")}
        testID="home-municipality-row"
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.badge}>
          {warning ? (
            <LevelBadge level={warning.level} />
          ) : (
            <Badge
              label={t(`home.status.${status.state}.title`)}
              {...BADGE_BY_STATE[status.state]}
            />
          )}
        </View>
      </ListRow>
      {isOpen && (
        <MunicipalityWarningsSheet
          name={name}
          status={status}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default function AdditionalMunicipalitiesCard() {
  const activeCode = useActiveMunicipality()?.code;
  const additionalCodes = useAppStore(
    "settings",
    (settings) => settings.additionalMunicipalityCodes,
  );
  // The active municipality already has the status at the top of Home.
  const codes = additionalCodes.filter((code) => code !== activeCode);
  if (codes.length === 0) return null;

  return (
    <RowCard>
      {codes.map((code) => (
        <MunicipalityRow key={code} code={code} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 2 } });
