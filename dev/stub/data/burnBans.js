import {
  getCounty,
  getMunicipality,
  getMunicipalityCodesInCounty,
  MUNICIPALITIES,
} from "@vardkase/domain/municipalities.js";
import { DAY_MS } from "@vardkase/domain/time.js";

export const NO_BAN_STATUS = "Inget eldningsförbud";

const DESCRIPTION_BY_STATUS = {
  Eldningsförbud:
    "Det är förbjudet att elda och grilla i skog och mark. Du får grilla på egen tomt och på fasta grillplatser.",
  "Skärpt eldningsförbud":
    "All eldning och grillning utomhus är förbjuden, även på egen tomt och på fasta grillplatser.",
};

// Uppsala and Västmanland counties, and Gävle.
const DEFAULT_STATUS_BY_CODE = Object.fromEntries([
  ...["03", "19"]
    .flatMap(getMunicipalityCodesInCounty)
    .map((code) => [code, "Eldningsförbud"]),
  ["2180", "Skärpt eldningsförbud"],
]);

/** Returns the `attributes` of one row of the ban layer. */
export function createBurnBanRow({ code, status, description, startsAt }) {
  const municipality = getMunicipality(code);
  if (!municipality) {
    throw new Error(`code must be a municipality code, but is "${code}"`);
  }
  const isBan = status !== NO_BAN_STATUS;
  const countyName = getCounty(municipality.countyCode).name;
  return {
    KKOD: code,
    KOMMUNNAMN: municipality.name,
    STATUS: status,
    STARTDATUM: isBan ? startsAt : null,
    BESKRIVNIN: description ?? DESCRIPTION_BY_STATUS[status] ?? null,
    BESL_MYND: isBan ? `Länsstyrelsen i ${countyName}` : null,
    URL: isBan ? "https://www.lansstyrelsen.se/" : null,
    REVDATUM: startsAt,
  };
}

/** Returns a row for each municipality. */
export function createBurnBanRows({ hasBans, now }) {
  return MUNICIPALITIES.map(({ code }) =>
    createBurnBanRow({
      code,
      status: (hasBans && DEFAULT_STATUS_BY_CODE[code]) || NO_BAN_STATUS,
      startsAt: now - 3 * DAY_MS,
    }),
  );
}
