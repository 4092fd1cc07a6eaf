import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { HOUR_MS } from "@vardkase/domain/time.js";

export const SUNDSVALL = "2281";

/** Returns the ISO time `hourCount` hours from now. */
export function getIsoTime(hourCount = 0) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function createVma(fields) {
  return createFeedItem({
    id: "vma:alert-1",
    incidentId: "vma:incident-1",
    source: "crisis",
    kind: "vma",
    level: "vma",
    title: "Viktigt meddelande till allmänheten",
    body: "Det brinner i en lagerlokal. Gå inomhus och stäng dörrar och fönster.",
    areas: [SUNDSVALL],
    publishedAt: getIsoTime(),
    sourceUrl: "https://www.sverigesradio.se/vma",
    ...fields,
  });
}

export function createWeatherWarning({
  level = "orange",
  incidentId = "smhi:1:1",
  ...fields
} = {}) {
  return createFeedItem({
    id: `${incidentId}:${level}`,
    incidentId,
    source: "weather",
    kind: "warning",
    level,
    title: "Snöfall",
    body: "Vad händer?\nUpp till 30 cm snö.",
    headings: ["Vad händer?"],
    eventType: "SNOW",
    areas: [SUNDSVALL],
    areaLabel: "Medelpads kust",
    publishedAt: getIsoTime(-1),
    validFrom: getIsoTime(-1),
    validTo: getIsoTime(6),
    sourceUrl: "https://www.smhi.se/varningar",
    ...fields,
  });
}

export function createNewsItem(fields) {
  return createFeedItem({
    id: "news:1",
    source: "crisis",
    kind: "news",
    title: "Koka dricksvattnet i Timrå",
    body: "Bakterier har hittats i ledningsnätet.",
    areas: ["2262"],
    publishedAt: getIsoTime(-2),
    sourceUrl: "https://www.krisinformation.se/nyheter/1",
    ...fields,
  });
}
