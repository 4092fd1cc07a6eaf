import { parseFireRisk } from "@vardkase/domain/fireRisk.js";
import { fetchJson } from "~/network/fetchJson";

/** Requests the FireRisk of one municipality from the relay. Rejects if there is none. */
export async function fetchFireRisk(services, municipalityCode) {
  const url = `${services.config.relayUrl}/v1/datasets/fire-risk/${municipalityCode}`;
  return parseFireRisk(await fetchJson(services.fetch, url), municipalityCode);
}
