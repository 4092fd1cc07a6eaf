import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { pickRandom } from "./random.js";

const METROPOLITAN_SHARE = 0.25;
const METROPOLITAN_MUNICIPALITIES = MUNICIPALITIES.filter(
  ({ code, countyCode }) =>
    countyCode === "01" || ["1280", "1480"].includes(code),
);

/** Returns a random municipality, more often one in a metropolitan area. */
export function pickMunicipality(random) {
  return pickRandom(
    random() < METROPOLITAN_SHARE
      ? METROPOLITAN_MUNICIPALITIES
      : MUNICIPALITIES,
    random,
  );
}
