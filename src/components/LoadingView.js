import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** Wraps placeholder shapes, which a screen reader reads as one progress indicator. */
export default function LoadingView(props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={t("common.loading")}
      {...props}
    />
  );
}
