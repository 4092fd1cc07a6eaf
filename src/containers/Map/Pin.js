import { StyleSheet, View } from "react-native";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import {
  CLUSTER_SIZE,
  formatClusterCount,
  HALO_SIZE,
  PIN_SIZE,
  PIN_TYPE_BY_LAYER,
  PIN_TYPES,
  POSITION_SIZE,
} from "~/map/pins";
import { PIN_COLORS, withOpacity } from "~/theme/mapColors";

function Disc({ size, color, hasRing = true, children }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: color,
  };
  return (
    <View style={[styles.disc, hasRing && styles.ring, shape]} testID="map-pin">
      {children}
    </View>
  );
}

export function PositionPin() {
  const haloColor = withOpacity(PIN_COLORS.position, 0.25);
  return (
    <Disc size={PIN_SIZE} color={haloColor} hasRing={false}>
      <Disc size={POSITION_SIZE} color={PIN_COLORS.position} />
    </Disc>
  );
}

export function SelectedPin({ type }) {
  return (
    <Disc size={HALO_SIZE} color={PIN_COLORS.selection}>
      <Pin type={type} />
    </Disc>
  );
}

export function ClusterPin({ layer, count }) {
  const { icon } = PIN_TYPES[PIN_TYPE_BY_LAYER[layer]];
  return (
    <Disc size={CLUSTER_SIZE} color={PIN_COLORS[layer]}>
      <Icon name={icon} size={13} color={PIN_COLORS.content} />
      <Text
        variant="badge"
        color={PIN_COLORS.content}
        allowFontScaling={false}
        style={styles.count}
      >
        {formatClusterCount(count)}
      </Text>
    </Disc>
  );
}

/** The round icon of `type`, a key of PIN_TYPES, as a view. Google's map draws bitmaps of the same look. */
export default function Pin({ type }) {
  const { layer, icon } = PIN_TYPES[type];
  return (
    <Disc size={PIN_SIZE} color={PIN_COLORS[layer]}>
      <Icon name={icon} size={18} color={PIN_COLORS.content} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
  ring: { borderWidth: 2, borderColor: PIN_COLORS.content },
  count: { lineHeight: 14 },
});
