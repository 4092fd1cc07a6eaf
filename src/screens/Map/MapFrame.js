import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** To a screen reader the map is one image whose hint names the list, not 200 unnamed markers. */
export default function MapFrame({ children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t("map.picture.label")}
      accessibilityHint={t("map.picture.hint")}
      style={styles.frame}
    >
      <View aria-hidden style={styles.frame}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
