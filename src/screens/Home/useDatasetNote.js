import { useTranslation } from "react-i18next";
import { useDataset } from "~/hooks/useDataset";
import { useDatasetState } from "~/hooks/useDatasetState";

/**
 * Returns the text that tells why a card over the dataset `name` is not current, or null. `isEmpty`
 * means that the card has nothing to list, which it may say only while this returns null.
 */
export function useDatasetNote(name, { isEmpty }) {
  const { t } = useTranslation();
  const state = useDatasetState([name]);
  const { payload } = useDataset(name);

  if (state === "source") return t("common.sourceUnavailable");
  if (state === "notConfigured")
    return t("common.unavailable.notConfigured.title");
  if (state === "ready" || !isEmpty) return null;
  if (state === "loading") return t("common.loading");
  return t(payload ? "home.weather.lastKnownNone" : "common.noData");
}
