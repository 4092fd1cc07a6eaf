import { getLocales } from "expo-localization";

export const locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
