import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "~/components/IconButton";
import { constrainCamera, MAX_ZOOM, MIN_ZOOM } from "~/map/viewport";
import { createThemedStyles, TOUCH_TARGET } from "~/theme";
import { FLOATING_STYLE } from "./floatingStyle";

export default function ZoomButtons({ viewport, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { zoom } = viewport;

  function renderButton({ icon, label, step, isDisabled }) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color={isDisabled ? "onSurfaceDisabled" : "primary"}
        disabled={isDisabled}
        onPress={() =>
          onMove(constrainCamera({ ...viewport, zoom: zoom + step }))
        }
      />
    );
  }

  return (
    <View style={styles.group}>
      {renderButton({
        icon: "plus",
        label: t("map.zoomIn"),
        step: 1,
        isDisabled: zoom >= MAX_ZOOM,
      })}
      <View style={styles.divider} />
      {renderButton({
        icon: "minus",
        label: t("map.zoomOut"),
        step: -1,
        isDisabled: zoom <= MIN_ZOOM,
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    ...FLOATING_STYLE,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  divider: {
    height: 1,
    marginHorizontal: 10,
    backgroundColor: colors.outlineVariant,
  },
}));
