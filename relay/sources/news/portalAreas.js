import {
  findCountyByName,
  findMunicipalityByName,
  getMunicipalityCodesInCounty,
} from "@vardkase/domain/municipalities.js";
import { normalizeText } from "@vardkase/domain/text.js";

// Official names that are not the municipality's name with "kommun" or "stad".
const IRREGULAR_NAMES = new Map([
  ["falu kommun", "Falun"],
  ["region gotland", "Gotland"],
]);

function findMunicipality(name) {
  const fullName = normalizeText(name);
  const baseName = fullName.replace(/ (kommun|stad)$/, "");
  return (
    findMunicipalityByName(IRREGULAR_NAMES.get(fullName) ?? baseName) ??
    findMunicipalityByName(baseName.replace(/s$/, ""))
  );
}

function resolveCodes({ description }) {
  const county = findCountyByName(description);
  if (county) return getMunicipalityCodesInCounty(county.code);
  const municipality = findMunicipality(description);
  return municipality ? [municipality.code] : [];
}

function isSweden({ description }) {
  return normalizeText(description) === "sverige";
}

/** Maps the portal's `{ type, description }` areas, which have no codes, to FeedItem fields. */
export function resolvePortalAreas(areas) {
  const localAreas = areas.filter(
    (area) => !isSweden(area) && area.type !== "Country",
  );
  // A point of interest can share its name with a municipality elsewhere, so it is the last resort.
  const administrativeCodes = localAreas
    .filter((area) => area.type !== "PoI")
    .flatMap(resolveCodes);
  const codes =
    administrativeCodes.length > 0
      ? administrativeCodes
      : localAreas.flatMap(resolveCodes);
  const labelledAreas = localAreas.length > 0 ? localAreas : areas;
  const labels = labelledAreas.map((area) => area.description.trim());
  return {
    areas: [...new Set(codes)].sort(),
    // The portal also lists "Sverige" beside the county of a local item.
    isNationwide: localAreas.length === 0 && areas.some(isSweden),
    areaLabel: [...new Set(labels)].join(", ") || null,
  };
}
