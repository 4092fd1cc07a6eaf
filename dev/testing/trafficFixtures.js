import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { SUNDSVALL_POSITION } from "../services/fakeLocation";
import { getIsoTime, SUNDSVALL } from "./fixtures";

const KM_PER_LATITUDE_DEGREE = 111.195;

/** Returns a roadwork `distanceKm` north of the default position. */
export function createTrafficItem({ distanceKm = 5, ...fields } = {}) {
  const { lat, lon } = SUNDSVALL_POSITION;
  return createFeedItem({
    id: `traffic-${distanceKm}`,
    source: "traffic",
    kind: "roadwork",
    title: "Vägarbete",
    areaLabel: `Kilometer ${distanceKm}`,
    areas: [SUNDSVALL],
    geometry: {
      type: "Point",
      coordinates: [lon, lat + distanceKm / KM_PER_LATITUDE_DEGREE],
    },
    publishedAt: getIsoTime(-1),
    validFrom: getIsoTime(-1),
    validTo: getIsoTime(2),
    ...fields,
  });
}

export function createPoliceItem({
  eventType = "Brand",
  hoursAgo = 1,
  ...fields
} = {}) {
  return createFeedItem({
    id: `police-${eventType}`,
    source: "police",
    kind: "police",
    title: `10 januari 13.00, ${eventType}, Timrå`,
    body: "Polisen är på plats.",
    eventType,
    areaLabel: "Timrå",
    areas: ["2262"],
    publishedAt: getIsoTime(-hoursAgo),
    ...fields,
  });
}
