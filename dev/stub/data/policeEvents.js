import {
  getCounty,
  findCountyByName,
  findMunicipalityByName,
} from "@vardkase/domain/municipalities.js";
import { foldText } from "@vardkase/domain/text.js";
import { getStockholmTime, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { formatStockholmTimestamp } from "../timestamps.js";
import { pickMunicipality } from "./pickMunicipality.js";
import { createRandom, pickRandom } from "./random.js";
import { createStreetNames } from "./streetNames.js";

const NATIONAL_EVENT_COUNT = 500;

const SPAN_HOURS = 6.5 * 24;
const PUBLICATION_DELAY_MS = 21 * MINUTE_MS;
const SUMMARY_TYPE = "Sammanfattning natt";
const SUMMARY_TEXT = "Ett urval av nattens händelser i länet.";
const dayFormat = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/Stockholm",
  day: "numeric",
  month: "long",
});

// Each row is [hours ago, type, area, summary].
const LOCAL_EVENTS = [
  [0.3, SUMMARY_TYPE, "Västernorrlands län", SUMMARY_TEXT],
  [
    0.8,
    "Trafikolycka",
    "Timrå",
    "Två personbilar har kolliderat på väg 331. Ingen uppges vara allvarligt skadad.",
  ],
  [
    3.4,
    "Brand",
    "Härnösand",
    "Det brinner i ett garage på Bondsjöhöjden. Räddningstjänsten är på plats.",
  ],
  [
    6,
    "Försvunnen person",
    "Sundsvall",
    "Polisen söker efter en äldre man som senast sågs vid Sidsjön.",
  ],
  [19, "Trafikolycka, vilt", "Ånge", "En bilist har kört på en älg på E14."],
  [24.3, SUMMARY_TYPE, "Västernorrlands län", SUMMARY_TEXT],
  [
    28,
    "Farligt föremål, misstänkt",
    "Örnsköldsvik",
    "Ett område vid resecentrum är avspärrat medan ett föremål undersöks.",
  ],
  [
    47,
    "Stöld/inbrott",
    "Kramfors",
    "Verktyg har stulits från en byggarbetsplats.",
  ],
  [
    75,
    "Trafikkontroll",
    "Västernorrlands län",
    "Hastighetskontroller har gjorts vid flera skolor.",
  ],
];

// Each row is [type, summary before the street name].
const EVENT_TEMPLATES = [
  ["Trafikolycka", "Två fordon har kolliderat på"],
  ["Brand", "Larm om rökutveckling i en fastighet på"],
  ["Rattfylleri", "En förare misstänks för rattfylleri efter en kontroll på"],
  ["Stöld", "En cykel har stulits utanför en butik på"],
  ["Misshandel", "En person har förts till sjukhus efter ett bråk på"],
  ["Trafikolycka, personskada", "En fotgängare har blivit påkörd på"],
  ["Skadegörelse", "Flera rutor har krossats på"],
  ["Arbetsplatsolycka", "En person har fallit från en ställning på"],
];

/** Formats `timestamp` as Polisen does, with an unpadded hour: "2027-01-02 7:02:10 +01:00". */
export function formatPoliceDatetime(timestamp) {
  return formatStockholmTimestamp(timestamp)
    .replace(/T0?/, " ")
    .replace("+", " +");
}

/** Returns an event in Polisen's format. `area` names a municipality or a county, and `fields` replace the result's. */
export function createPoliceEvent({
  now,
  id = 1,
  hoursAgo = 1,
  type = "Brand",
  area = "Sundsvall",
  summary = "Det brinner i en container.",
  ...fields
}) {
  const publishedAt = now - hoursAgo * HOUR_MS;
  const occurredAt = publishedAt - PUBLICATION_DELAY_MS;
  const name = `${dayFormat.format(occurredAt)} ${getStockholmTime(occurredAt).replace(":", ".")}, ${type}, ${area}`;
  const county =
    findCountyByName(area) ??
    getCounty(findMunicipalityByName(area).countyCode);
  return {
    id,
    datetime: formatPoliceDatetime(publishedAt),
    name,
    summary,
    url: `/aktuellt/handelser/${foldText(name).replace(/\W+/g, "-")}/`,
    type,
    // The real value is one fixed point for each county.
    location: { name: county.name, gps: "63.4,17.7" },
    ...fields,
  };
}

/** Returns `scale` times a national response of 500 events over six days, in no order. */
export function generatePoliceEvents({ now, scale = 1, seed = 1 }) {
  const random = createRandom(seed);
  const streetNames = createStreetNames();

  return Array.from(
    { length: Math.round(NATIONAL_EVENT_COUNT * scale) },
    (_, index) => {
      const municipality = pickMunicipality(random);
      const [type, summaryStart] = pickRandom(EVENT_TEMPLATES, random, 1.5);
      const content =
        random() < 0.19
          ? {
              type: SUMMARY_TYPE,
              summary: SUMMARY_TEXT,
              area: getCounty(municipality.countyCode).name,
            }
          : {
              type,
              summary: `${summaryStart} ${pickRandom(streetNames, random)}.`,
              area: municipality.name,
            };
      return createPoliceEvent({
        now,
        id: 700_000 + index,
        hoursAgo: random() * SPAN_HOURS,
        ...content,
      });
    },
  );
}

/** Returns written events for Västernorrland, none for Gotland, and generated ones for the other counties. */
export function createDefaultPoliceEvents(now) {
  const localEvents = LOCAL_EVENTS.map(
    ([hoursAgo, type, area, summary], index) =>
      createPoliceEvent({
        now,
        id: 600_000 + index,
        hoursAgo,
        type,
        area,
        summary,
      }),
  );
  const otherEvents = generatePoliceEvents({ now, scale: 0.2 }).filter(
    ({ location }) =>
      !["Västernorrlands län", "Gotlands län"].includes(location.name),
  );
  return [...localEvents, ...otherEvents];
}
