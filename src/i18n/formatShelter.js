import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { formatInteger, joinFacts } from "./format";

/** Returns the address, or the shelter number where the register has no address. */
export function formatShelterAddress({ address, id }, t) {
  return address || t("shelters.addressMissing", { id });
}

/** Returns "120 platser", or "120 platser · Sundsvall" if `hasMunicipality`. */
export function formatShelterFacts(
  { capacity, municipalityCode },
  t,
  { hasMunicipality } = {},
) {
  return joinFacts([
    t("shelters.capacity", {
      count: capacity,
      number: formatInteger(capacity, t),
    }),
    hasMunicipality && getMunicipality(municipalityCode)?.name,
  ]);
}
