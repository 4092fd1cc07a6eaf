import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useWarningStatus } from "~/hooks/useWarningStatus";
import { createThemedStyles, FONT_FAMILIES, LEVEL_STYLES } from "~/theme";

// iOS has no trait for the roles "tab" and "tablist".
const ROLES = Platform.select({
  ios: { bar: "tabbar", tab: "button" },
  default: { bar: "tablist", tab: "tab" },
});

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { vmas } = useWarningStatus(useActiveMunicipality()?.code ?? null);

  function renderTab(route, index) {
    const { title, icon } = descriptors[route.key].options;
    const isSelected = index === state.index;
    const color = isSelected ? "primary" : "onSurfaceVariant";
    const hasVmaBadge = route.name === "Home" && vmas.length > 0;

    function selectTab() {
      navigation.emit({ type: "tabPress", target: route.key });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <TouchableRipple
        key={route.key}
        accessibilityRole={ROLES.tab}
        aria-selected={isSelected}
        aria-valuetext={hasVmaBadge ? t("common.level.vma") : undefined}
        // Five labels cannot grow much. iOS shows this enlarged on a long press instead.
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={title}
        borderless
        style={styles.tab}
        onPress={selectTab}
      >
        <>
          <View style={[styles.pill, isSelected && styles.selectedPill]}>
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            {hasVmaBadge && (
              <View style={styles.badge}>
                <Icon
                  name="exclamation-thick"
                  size={12}
                  color={LEVEL_STYLES.vma.text}
                />
              </View>
            )}
          </View>
          <Text
            color={color}
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
            style={styles.label}
          >
            {title}
          </Text>
        </>
      </TouchableRipple>
    );
  }

  return (
    <View
      accessibilityRole={ROLES.bar}
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 8,
    borderRadius: 16,
  },
  pill: {
    width: 54,
    height: 30,
    borderRadius: 15,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: 1,
    right: 7,
    padding: 2,
    borderRadius: 8,
    backgroundColor: LEVEL_STYLES.vma.fill,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 16 },
}));
