import { View } from "react-native";
import { useLiveRegion } from "~/hooks/useLiveRegion";
import { CARD_RADIUS, createThemedStyles } from "~/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A tinted box of information, with an optional title and `children` under the text. If `isLive`, a screen reader speaks it when it appears. */
export default function Notice({
  icon = "information-outline",
  title,
  text,
  children,
  isLive,
  ...props
}) {
  useLiveRegion(isLive && title);
  const styles = useStyles();
  return (
    <View
      aria-live={isLive ? "polite" : undefined}
      style={styles.notice}
      {...props}
    >
      <Icon name={icon} size={20} />
      <View style={styles.texts}>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="note" color="onSurface">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: 12,
    padding: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
