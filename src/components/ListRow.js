import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";

/**
 * A row of a flush Card: icon, title, description and `children`, then `trailing`,
 * which defaults to a chevron on a row with `onPress`. The icon is hidden when the text is large.
 */
export default function ListRow({
  icon,
  title,
  description,
  trailing,
  children,
  onPress,
  style,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const chevron = onPress && (
    <Icon name="chevron-right" color="onSurfaceVariant" />
  );
  const content = (
    <View style={[styles.row, style]}>
      {icon && !hasLargeText && <IconTile name={icon} />}
      <View style={styles.texts}>
        {title ? <Text variant="cardTitle">{title}</Text> : null}
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );

  return onPress ? (
    <TouchableRipple accessibilityRole="button" onPress={onPress} {...props}>
      {content}
    </TouchableRipple>
  ) : (
    <View {...props}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
