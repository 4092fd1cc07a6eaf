import rows from "kommunkoder/data.json" with { type: "json" };
import { foldText, normalizeText } from "./text.js";

export function getCountyCode(municipalityCode) {
  return municipalityCode.slice(0, 2);
}

/** Returns the two-digit code of a county that an authority gives as an integer. */
export function formatCountyCode(countyNumber) {
  return String(countyNumber).padStart(2, "0");
}

/** All 290 municipalities as `{ code, name, countyCode }`, in code order. */
export const MUNICIPALITIES = rows.map((row) => ({
  code: row.code,
  name: row.municipality,
  countyCode: getCountyCode(row.code),
}));

const municipalityByCode = new Map(
  MUNICIPALITIES.map((municipality) => [municipality.code, municipality]),
);
const municipalityByName = new Map(
  MUNICIPALITIES.map((municipality) => [
    normalizeText(municipality.name),
    municipality,
  ]),
);
const countyByCode = new Map(
  rows.map((row) => {
    const code = getCountyCode(row.code);
    const shortName = row.county.replace(/s? län$/, "");
    return [code, { code, name: row.county, shortName }];
  }),
);

/** All 21 counties as `{ code, name, shortName }`: "Västernorrlands län", "Västernorrland". */
export const COUNTIES = [...countyByCode.values()];

const countyByName = new Map(
  COUNTIES.map((county) => [normalizeText(county.name), county]),
);

export function getMunicipality(code) {
  return municipalityByCode.get(code) ?? null;
}

export function getCounty(code) {
  return countyByCode.get(code) ?? null;
}

export function getMunicipalityCodesInCounty(countyCode) {
  return MUNICIPALITIES.filter(
    (municipality) => municipality.countyCode === countyCode,
  ).map((municipality) => municipality.code);
}

/** Matches the whole name, ignoring case and spacing but not diacritics (Håbo is not Habo). */
export function findMunicipalityByName(name) {
  return municipalityByName.get(normalizeText(name)) ?? null;
}

/** Matches the full name with "län", ignoring case and spacing. */
export function findCountyByName(name) {
  return countyByName.get(normalizeText(name)) ?? null;
}

/**
 * Returns the municipalities whose name contains `query`, best match first:
 * the exact name, then a name that starts with it, then Swedish alphabetical order.
 */
export function searchMunicipalities(query) {
  const exactQuery = normalizeText(query).replace(/s? (kommun|stad)$/, "");
  const foldedQuery = foldText(exactQuery);
  const collator = new Intl.Collator("sv");

  function getMatchRank({ name }) {
    if (normalizeText(name) === exactQuery) return 0;
    if (normalizeText(name).startsWith(exactQuery)) return 1;
    return foldText(name).startsWith(foldedQuery) ? 2 : 3;
  }

  return MUNICIPALITIES.filter(({ name }) =>
    foldText(name).includes(foldedQuery),
  )
    .map((municipality) => ({ municipality, rank: getMatchRank(municipality) }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        collator.compare(first.municipality.name, second.municipality.name),
    )
    .map(({ municipality }) => municipality);
}
