import { createInstance } from "i18next";
import en from "./locales/en";
import sv from "./locales/sv";

const RESOURCES = { sv: { translation: sv }, en: { translation: en } };

function resolveLanguage(stores) {
  const { language } = stores.settings.getState();
  if (language !== "system") return language;
  const { languageCodes } = stores.device.getState();
  return languageCodes.find((code) => code in RESOURCES) ?? "en";
}

/** Returns an i18next instance that follows the language setting and the phone's languages. */
export function createI18n(stores) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: resolveLanguage(stores),
    fallbackLng: "sv",
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });

  function updateLanguage() {
    const language = resolveLanguage(stores);
    if (language !== i18n.language) i18n.changeLanguage(language);
  }
  stores.settings.subscribe(updateLanguage);
  stores.device.subscribe(updateLanguage);

  return i18n;
}
