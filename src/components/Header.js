import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "~/theme";
import IconButton from "./IconButton";
import Text from "./Text";

/** The blue bar of a screen. It has a back button if `onBack` is given; `actions` sit at its end. */
export default function Header({ title, leading, actions, onBack }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View
      style={[styles.header, { paddingTop: top + 4 }]}
      testID="screen-header"
    >
      <View style={[styles.titleGroup, !onBack && styles.inset]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t("common.back")}
            color="onHeader"
            onPress={onBack}
          />
        )}
        {leading}
        <Text
          isHeading
          variant="title"
          color="onHeader"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 4,
    paddingBottom: 4,
    backgroundColor: colors.header,
  },
  titleGroup: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
  },
  inset: { paddingLeft: 12, gap: 12 },
  title: { flexShrink: 1 },
}));
