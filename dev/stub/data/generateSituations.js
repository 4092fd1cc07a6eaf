import { getCounty } from "@vardkase/domain/municipalities.js";
import { bundledBoundaries } from "./bundledBoundaries.js";
import { pickMunicipality } from "./pickMunicipality.js";
import { createRandom, pickRandom } from "./random.js";
import { createStreetNames } from "./streetNames.js";
import { createSituation } from "./trafficSituation.js";

const NATIONAL_SITUATION_COUNT = 3500;

const SUSPENDED_SHARE = 0.64;
const PLANNED_SHARE = 0.1;
const HOURS_PER_YEAR = 8760;

// Each row is [cumulative share, deviation types].
const TYPE_DISTRIBUTION = [
  [0.005, ["accident", "laneClosure"]],
  [0.015, ["obstacle"]],
  [0.04, ["restriction"]],
  [0.05, ["ferryOnSchedule"]],
  [0.13, ["roadwork", "closure"]],
  [0.28, ["roadwork"]],
  [0.62, ["roadwork", "speedLimit"]],
  [1, ["roadwork", "laneClosure", "speedLimit"]],
];
const WORKS = [
  "Beläggningsarbete",
  "Ledningsarbete",
  "Broarbete",
  "Räckesarbete",
  "Dikning",
  "Byte av vägtrumma",
  "Kabelarbete",
  "Arbete med gång- och cykelväg",
  "Sprängningsarbete",
  "Byte av belysning",
  "Ombyggnad av korsning",
  "Slyröjning",
];
const ADVICE = [
  "",
  "Begränsad framkomlighet.",
  "Trafiken regleras med signal.",
  "Lots förekommer.",
  "Följ skyltad omledning.",
  "Korta stopp kan förekomma.",
  "Gående och cyklister hänvisas till andra sidan.",
  "Arbetet utförs nattetid.",
];
const SEVERITY_TEXTS = [
  "Liten påverkan",
  "Ingen påverkan",
  "Stor påverkan",
  "Mycket stor påverkan",
];

function createGuid(random) {
  const createDigit = () => Math.floor(random() * 16).toString(16);
  return "xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx".replace(/x/g, createDigit);
}

/** Returns a winding road near `center`: usually a few hundred metres, sometimes tens of kilometres. */
function createLine(center, random) {
  const positionCount = 2 + Math.floor(random() * 8 + random() ** 14 * 120);
  const stepDegrees = 0.0002 + random() ** 2 * 0.004;
  const spreadDegrees = 0.25 * random();
  let lon = center.lon + (random() - 0.5) * spreadDegrees * 2;
  let lat = center.lat + (random() - 0.5) * spreadDegrees;
  let heading = random() * 2 * Math.PI;
  return Array.from({ length: positionCount }, () => {
    heading += (random() - 0.5) * 0.8;
    lon += Math.sin(heading) * stepDegrees * 2;
    lat += Math.cos(heading) * stepDegrees;
    return [lon, lat];
  });
}

function createTimes(isShortLived, random) {
  if (isShortLived)
    return { startsInHours: -random() * 2, endsInHours: 1 + random() * 3 };
  const startsInHours = Math.ceil(
    (random() < PLANNED_SHARE ? 0.2 : -1) * random() * HOURS_PER_YEAR,
  );
  return {
    startsInHours,
    endsInHours:
      Math.max(startsInHours, 0) + 24 + Math.ceil(random() * HOURS_PER_YEAR),
    updatedInHours: -(random() ** 2) * HOURS_PER_YEAR * 0.5,
  };
}

/**
 * Returns `scale` times a national response, with the fields that the relay requests: at scale 1,
 * 3,500 situations in about 10 MB, of which a third are not suspended. The same `seed` and `now` give the same result.
 */
export function generateSituations({ now, scale = 1, seed = 1 }) {
  const random = createRandom(seed);
  const streetNames = createStreetNames();

  return Array.from(
    { length: Math.round(NATIONAL_SITUATION_COUNT * scale) },
    (_, index) => {
      const municipality = pickMunicipality(random);
      const typeShare = random();
      const [, types] = TYPE_DISTRIBUTION.find(([share]) => typeShare < share);
      const roadNumber =
        random() < 0.25
          ? `E${pickRandom([4, 6, 18, 20, 22, 45], random)}`
          : `Väg ${Math.ceil(random() * 1200)}`;
      const [fromStreet, toStreet] = [0, 1].map(() =>
        pickRandom(streetNames, random),
      );
      const work =
        types[0] === "roadwork"
          ? `${pickRandom(WORKS, random, 2)} vid ${fromStreet}. `
          : "";

      return createSituation({
        now,
        id: 20_000_000 + index,
        guid: createGuid(random),
        types,
        line: createLine(
          bundledBoundaries.getCenter(municipality.code),
          random,
        ),
        ...createTimes(["accident", "obstacle"].includes(types[0]), random),
        CountyNo: [Number(municipality.countyCode)],
        RoadNumber: roadNumber,
        LocationDescriptor: `${roadNumber} från ${fromStreet} till ${toStreet}, ${municipality.name} i ${getCounty(municipality.countyCode).name}`,
        Message: work + pickRandom(ADVICE, random),
        SeverityText: pickRandom(SEVERITY_TEXTS, random, 2),
        Suspended: random() < SUSPENDED_SHARE || undefined,
      });
    },
  );
}
