import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { bundledBoundaries } from "./bundledBoundaries.js";
import { createRandom } from "./random.js";
import { createStreetNames } from "./streetNames.js";

export const FULL_SHELTER_COUNT = 63_300;

const MUNICIPALITIES_WITHOUT_SHELTERS = `
  Bjurholm Bollebygd Dorotea Färgelanda Grästorp Malå Nordanstig Nordmaling Norsjö Orust
  Robertsfors Sorsele Tanum Tranemo Vilhelmina Ydre Åsele Ödeshög`
  .trim()
  .split(/\s+/);
// The number of shelters at full size. The other municipalities share the rest.
const CITY_WEIGHTS = {
  Stockholm: 6500,
  Göteborg: 4700,
  Malmö: 2700,
  Uppsala: 1300,
  Västerås: 1200,
  Linköping: 1200,
  Örebro: 1100,
  Helsingborg: 1000,
  Norrköping: 1000,
  Jönköping: 900,
  Umeå: 800,
  Luleå: 800,
  Gävle: 800,
  Sundsvall: 700,
  Karlstad: 600,
};
const TOWN_WEIGHT = 148;
const SHELTERS_PER_STREET = 4;
const KM_PER_DEGREE = 111.2;

function offsetPosition({ lat, lon }, distanceKm, angle) {
  const degrees = distanceKm / KM_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(angle),
    lon: lon + (degrees * Math.sin(angle)) / Math.cos((lat * Math.PI) / 180),
  };
}

function createAddress(street, random) {
  const variant = random();
  const houseNumber = 1 + Math.floor(random() ** 2 * 90);
  if (variant < 0.0004) return "";
  if (variant < 0.015) return street;
  if (variant < 0.1) return `${street} ${houseNumber}${"ABC"[houseNumber % 3]}`;
  if (variant < 0.15) return `${street} ${houseNumber}-${houseNumber + 4}`;
  return `${street} ${houseNumber}`;
}

/** Returns `count` addresses and positions along streets that thin out from `center`. */
function generateSites({ center, count, radiusKm, streetNames, random }) {
  const sites = [];
  while (sites.length < count) {
    const remoteness = sites.length / count;
    const street =
      streetNames[
        Math.floor(
          random() * Math.max(16, remoteness ** 2 * streetNames.length),
        )
      ];
    const startAngle = random() * 2 * Math.PI;
    const start = offsetPosition(
      center,
      0.15 + remoteness * radiusKm,
      startAngle,
    );
    // Streets lead outwards, which leaves a square in the middle.
    const angle = startAngle + (random() - 0.5) * Math.PI;
    for (let index = 0; index < SHELTERS_PER_STREET; index += 1) {
      const isInSameBuilding = index > 0 && random() < 0.02;
      sites.push(
        isInSameBuilding
          ? sites.at(-1)
          : {
              address: createAddress(street, random),
              ...offsetPosition(start, (index + random()) * 0.08, angle),
            },
      );
    }
  }
  return sites.slice(0, count);
}

/**
 * Returns `count` invented Shelters around the municipal seats, the same for the same `seed`. They
 * have the real register's traits: shared positions, missing addresses, and 1% restricted.
 */
export function generateShelters({
  count = FULL_SHELTER_COUNT,
  seed = 1,
} = {}) {
  const random = createRandom(seed);
  const streetNames = createStreetNames();
  const towns = MUNICIPALITIES.filter(
    ({ name }) => !MUNICIPALITIES_WITHOUT_SHELTERS.includes(name),
  ).map(({ code, name }) => ({
    code,
    weight: CITY_WEIGHTS[name] ?? TOWN_WEIGHT,
  }));
  const totalWeight = towns.reduce((sum, { weight }) => sum + weight, 0);
  const shelters = [];
  let cumulativeWeight = 0;

  for (const { code, weight } of towns) {
    cumulativeWeight += weight;
    const sites = generateSites({
      center: bundledBoundaries.getCenter(code),
      count:
        Math.round((count * cumulativeWeight) / totalWeight) - shelters.length,
      radiusKm: Math.sqrt(weight) / 9,
      streetNames,
      random,
    });
    for (const site of sites) {
      shelters.push({
        id: `${100_001 + shelters.length}-${Math.floor(random() * 10)}`,
        ...site,
        municipalityCode: code,
        capacity: 20 + Math.floor(random() * 110 + random() ** 8 * 300),
        isRestricted: random() < 0.01,
      });
    }
  }
  return shelters;
}
