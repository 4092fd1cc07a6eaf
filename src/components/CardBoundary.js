import { useTranslation } from "react-i18next";
import ErrorBoundary from "react-native-error-boundary";
import Card from "./Card";
import ListRow from "./ListRow";

function Fallback({ resetError }) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <ListRow
        icon="alert-circle-outline"
        title={t("common.renderError.card")}
        description={t("common.renderError.retry")}
        onPress={resetError}
      />
    </Card>
  );
}

/** Confines a rendering error to `children`, so that the rest of the screen still renders. */
export default function CardBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
}
