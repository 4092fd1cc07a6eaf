import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import { useLinks } from "~/hooks/useLinks";
import { useRuntime } from "~/hooks/useRuntime";
import { createThemedStyles, TOUCH_TARGET } from "~/theme";
import { FLOATING_STYLE } from "./floatingStyle";

const MIN_POSITION_ZOOM = 14;

function FailureSheet({ status, onDismiss }) {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  return (
    <Sheet title={t("map.locate.failed")} onDismiss={onDismiss}>
      <Text>{t(`map.locate.${status}`)}</Text>
      {status === "denied" && (
        <Button
          label={t("common.openSystemSettings")}
          onPress={() => {
            onDismiss();
            openSettings();
          }}
        />
      )}
    </Sheet>
  );
}

export default function LocateButton({ zoom, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location, stores } = useRuntime();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  async function showPosition() {
    // The open map follows the position, so one that has been found is current.
    if (stores.location.getState().status !== "found") {
      setIsLocating(true);
      await location.locate({ shouldPrompt: true });
      setIsLocating(false);
    }
    const { status, position } = stores.location.getState();
    if (status === "found") {
      const { lat, lon } = position;
      onMove({ lat, lon, zoom: Math.max(zoom, MIN_POSITION_ZOOM) });
    } else {
      setFailure(
        ["denied", "off", "outside"].includes(status) ? status : "timeout",
      );
    }
  }

  return (
    <View style={styles.button}>
      {isLocating ? (
        <ActivityIndicator
          size={22}
          aria-label={t("common.location.locating")}
        />
      ) : (
        <IconButton
          icon="crosshairs-gps"
          label={t("map.locate.label")}
          onPress={showPosition}
        />
      )}
      {failure && (
        <FailureSheet status={failure} onDismiss={() => setFailure(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    ...FLOATING_STYLE,
    height: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
}));
