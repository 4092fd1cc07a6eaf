/** Lower-cases `text`, composes its accents and reduces punctuation and whitespace to single spaces. */
export function normalizeText(text) {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[\s\-\u2010-\u2015.,]+/g, " ")
    .trim();
}

/** As normalizeText, but without diacritics, so that "goteborg" equals "Göteborg". */
export function foldText(text) {
  return normalizeText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}
