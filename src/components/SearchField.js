import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import {
  createThemedStyles,
  FONT_FAMILIES,
  TOUCH_TARGET,
  useTheme,
} from "~/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

const MAX_QUERY_LENGTH = 100;

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        accessibilityRole="search"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        style={styles.input}
        value={value}
        onChangeText={onChangeText}
        {...props}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clearSearch")}
          color="onSurfaceVariant"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
}));
