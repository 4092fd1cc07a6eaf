import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSideInsets } from "~/hooks/useSideInsets";
import { createThemedStyles, SCREEN_PADDING } from "~/theme";
import IconButton from "./IconButton";
import SheetModal from "./SheetModal";
import Text from "./Text";

/** A modal bottom sheet, shown while it is mounted. `isFlush` removes the side padding, for rows. */
export default function Sheet({
  title,
  subtitle,
  leading,
  isFlush,
  hasClearBackdrop,
  onDismiss,
  children,
  testID,
}) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const styles = useStyles();

  return (
    <SheetModal onDismiss={onDismiss}>
      <View
        style={[
          styles.backdrop,
          !hasClearBackdrop && styles.dimmed,
          { paddingTop: top },
        ]}
      >
        <Pressable
          aria-hidden
          accessibilityRole="button"
          style={styles.dismissArea}
          onPress={onDismiss}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, sideInsets]}
          testID={testID}
        >
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Text isHeading variant="title">
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton
              icon="close"
              label={t("common.close")}
              color="onSurfaceVariant"
              onPress={onDismiss}
            />
          </View>
          <ScrollView
            contentContainerStyle={[
              !isFlush && styles.padded,
              { paddingBottom: bottom + SCREEN_PADDING },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </SheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: 48 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    boxShadow: "0 -2px 16px rgba(0, 0, 0, 0.18)",
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 4,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
  padded: { gap: 12, paddingHorizontal: SCREEN_PADDING },
}));
