const splitWords = (text) => text.trim().split(/\s+/);

const CENTRAL_STREETS = splitWords(`
  Storgatan Kyrkogatan Rådhusgatan Köpmangatan Esplanaden Nybrogatan Trädgårdsgatan Skolhusallén
  Drottninggatan Kungsgatan Järnvägsgatan Bankgatan Torggatan Sjögatan Ågatan Hantverkargatan
`);
const STEMS = splitWords(`
  Björk Ek Lönn Rönn Gran Tall Asp Lind Hägg Bok Ljung Klöver Viol Ros Vallmo Lingon Hallon Smultron
  Berg Dal Sjö Ängs Skogs Strand Bäck Käll Backe Höjd Hamn Fyr Kvarn Såg Smedje Tegel Bruks Fabriks
  Skol Park Idrotts Stations Post Brunns Gärdes Åker Skörde Lärk Trast Svan Falk Uggle Trane Älg
  Räv Bäver Sol Mån Stjärn Vinter Sommar Vår Höst Norr Söder Öster Väster Linné Nobel Bellmans
`);
const INFIXES = [
  "",
  "backs",
  "bo",
  "dals",
  "gårds",
  "hags",
  "holms",
  "lunds",
  "näs",
  "torps",
  "viks",
  "ås",
];
const ENDINGS = ["gatan", "vägen", "gränd", "stigen", "allén", "plan"];
const PREFIXES = ["", "Norra ", "Södra "];

/** About 15,000 street names, as many as the real register has. The most common come first. */
export function createStreetNames() {
  const names = PREFIXES.flatMap((prefix) =>
    INFIXES.flatMap((infix) =>
      ENDINGS.flatMap((ending) =>
        STEMS.map((stem) => `${prefix}${stem}${infix}${ending}`),
      ),
    ),
  );
  return [...CENTRAL_STREETS, ...names];
}
