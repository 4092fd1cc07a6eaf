import {
  formatCountyCode,
  getCounty,
} from "@vardkase/domain/municipalities.js";
import { HOUR_MS } from "@vardkase/domain/time.js";

const WARNING_LEVELS = {
  none: { sv: "Meddelande", en: "Message", code: "MESSAGE" },
  yellow: { sv: "Gul", en: "Yellow", code: "YELLOW" },
  orange: { sv: "Orange", en: "Orange", code: "ORANGE" },
  red: { sv: "Röd", en: "Red", code: "RED" },
};

const HEADINGS = {
  HAPPENS: { sv: "Vad händer?", en: "What happens?" },
  INCIDENT: { sv: "Händelsebeskrivning", en: "Description of incident" },
  AFFECT: { sv: "Vad ska jag tänka på?", en: "What should I think about?" },
  WHERE: { sv: "Var?", en: "Where?" },
};

// prettier-ignore
const MEDELPAD_COAST = [
  [17.05, 62.2], [17.45, 62.16], [17.68, 62.23], [17.62, 62.38], [17.85, 62.47],
  [18.1, 62.6], [18.02, 62.73], [17.62, 62.76], [17.2, 62.66], [16.92, 62.5],
  [16.88, 62.33], [17.05, 62.2],
];

const DEFAULT_SECTIONS = {
  HAPPENS: {
    sv: "Det väntas 25–40 cm snö samtidigt som det blåser hårt från nordost. Snön driver och sikten blir tidvis mycket dålig.",
    en: "25–40 cm of snow is expected, with strong winds from the northeast. The snow will drift and visibility will at times be very poor.",
  },
  AFFECT: {
    sv: "Undvik att ge dig ut på vägarna om du inte måste.\nBussar och tåg kan ställas in.\nFörbered dig på långa avbrott i el- och mobilnät.",
    en: "Avoid the roads unless you have to travel.\nBuses and trains may be cancelled.\nPrepare for long power cuts and mobile network outages.",
  },
};

/** Returns SMHI's `descriptions` for `sections`, which maps a heading code to `{ sv, en }`. */
export function createDescriptions(sections) {
  return Object.entries(sections).map(([code, text]) => ({
    title: { ...HEADINGS[code], code },
    text,
  }));
}

/**
 * Returns a warning with one area in SMHI's format: by default, orange for snow around Sundsvall.
 * `areaIds` holds county numbers or sea districts. An `endsInHours` of null leaves the end open.
 * Other options replace fields of the area.
 */
export function createSmhiWarning({
  now,
  id = 1,
  level = "orange",
  event = { sv: "Snöfall och vind", en: "Snow and wind", code: "WIND_SNOW" },
  areaName = { sv: "Medelpads kustland", en: "The Medelpad coast" },
  areaIds = [22],
  geometry = { type: "Polygon", coordinates: [MEDELPAD_COAST] },
  sections = DEFAULT_SECTIONS,
  publishedHoursAgo = 0,
  startsInHours = -2,
  endsInHours = 18,
  ...areaFields
}) {
  if (!WARNING_LEVELS[level]) {
    throw new Error(
      `level must be none, yellow, orange or red, not "${level}"`,
    );
  }
  const formatTime = (timestamp) => new Date(timestamp).toISOString();
  const currentHour = now - (now % HOUR_MS);
  const publishedAt = now - publishedHoursAgo * HOUR_MS;
  const area = {
    id: 10_000 + id,
    approximateStart: formatTime(currentHour + startsInHours * HOUR_MS),
    ...(endsInHours !== null && {
      approximateEnd: formatTime(currentHour + endsInHours * HOUR_MS),
    }),
    created: formatTime(publishedAt - 6 * HOUR_MS),
    published: formatTime(publishedAt),
    normalProbability: true,
    pushNotice: true,
    areaName,
    warningLevel: WARNING_LEVELS[level],
    eventDescription: event,
    affectedAreas: areaIds.map((areaId) => ({
      id: areaId,
      sv: getCounty(formatCountyCode(areaId))?.name ?? areaName.sv,
    })),
    descriptions: createDescriptions(sections),
    area: { type: "Feature", geometry },
    ...areaFields,
  };
  return {
    id,
    normalProbability: true,
    event,
    descriptions: [],
    warningAreas: [area],
  };
}
