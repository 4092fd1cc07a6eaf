import { randomInt } from "node:crypto";
import { getCounty, getMunicipality } from "@vardkase/domain/municipalities.js";
import { DAY_MS } from "@vardkase/domain/time.js";
import { formatStockholmTimestamp } from "../timestamps.js";

const SENDER = "https://vmaapi.sr.se";

/** Unique across restarts, because the relay remembers a Cancel permanently. */
function createSerial(now) {
  const digits = formatStockholmTimestamp(now).slice(0, 19).replace(/\D/g, "");
  return `${digits}${randomInt(1e8, 1e9)}I`;
}

function describeGeocode(value) {
  const municipality = getMunicipality(value);
  if (municipality) {
    const genitive = municipality.name.replace(/[^aeiouyåäösx]$/, "$&s");
    const county = getCounty(municipality.countyCode);
    return { valueName: "Kommun", name: `${genitive} kommun (${county.name})` };
  }
  if (getCounty(value))
    return { valueName: "Län", name: getCounty(value).name };
  if (value === "00") return { valueName: "Sverige", name: "Hela landet" };
  throw new Error(`geocode "${value}" is not a municipality, a county or "00"`);
}

function createArea(value) {
  const { valueName, name } = describeGeocode(value);
  return { areaDesc: name, geocode: [{ valueName, value }] };
}

/**
 * Returns an Alert in SR's format, sent at `sentAt` (epoch milliseconds). `geocodes` holds
 * municipality codes, county codes or "00". An `englishDescription` of null leaves English out.
 * Other options replace fields of the message, such as `status` or `msgType`.
 */
export function createVmaAlert({
  sentAt,
  geocodes = ["2281"],
  description = "Det brinner i en industrilokal och röken är giftig. Räddningsledaren uppmanar alla i området att gå inomhus och stänga dörrar, fönster och ventilation.\r\n\r\nLyssna på Sveriges Radio P4 för mer information.",
  englishDescription = "An industrial building is on fire and the smoke is toxic. The incident commander urges everyone in the area to go indoors and close doors, windows and ventilation.\n\nListen to Sveriges Radio P4 for more information.",
  serial = createSerial(sentAt),
  ...fields
}) {
  const createInfo = (language, event, text) => ({
    language,
    category: ["Safety"],
    event,
    urgency: "Immediate",
    severity: "Severe",
    certainty: "Observed",
    expires: formatStockholmTimestamp(sentAt + 7 * DAY_MS),
    senderName: "Sveriges Radio",
    description: text,
    instruction: null,
    web: "https://om.sverigesradio.se/vma",
    area: geocodes.map(createArea),
  });
  return {
    identifier: `SRCAP${serial}`,
    sender: SENDER,
    sent: formatStockholmTimestamp(sentAt),
    status: "Actual",
    msgType: "Alert",
    scope: "Public",
    references: null,
    note: null,
    incidents: `SRVMA${serial}`,
    info: [
      createInfo(
        "sv-SE",
        "Viktigt meddelande till allmänheten (VMA)",
        description,
      ),
      createInfo(
        "en-US",
        "Important Public Announcement (IPA)",
        englishDescription,
      ),
    ].filter((info) => info.description !== null),
    ...fields,
  };
}

/** Returns the Cancel of `alert`. As at SR, it has no text and no area. */
export function createVmaCancel(alert, sentAt) {
  return {
    ...alert,
    identifier: `${alert.identifier}C`,
    sent: formatStockholmTimestamp(sentAt),
    msgType: "Cancel",
    references: `${SENDER},${alert.identifier},${alert.sent}`,
    info: null,
  };
}
