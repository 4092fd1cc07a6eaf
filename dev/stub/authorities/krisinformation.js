import {
  createNewsArticles,
  createPortalRecord,
} from "../data/newsArticles.js";
import { findLatestTimestamp } from "../timestamps.js";
import { isUncancelledAlert } from "./sr.js";

const AREA_TYPES = { Kommun: "Municipality", Län: "County" };

function isNational(record) {
  const areas = record.area ?? record.Area ?? [];
  return areas.every((area) => (area.type ?? area.Type) === "Country");
}

/** As the real portal can, it lists national records only without `allCounties`. */
function filterByScope(records, { query }) {
  const isAllCounties = query.allCounties === "true";
  return records.filter((record) => isNational(record) !== isAllCounties);
}

/** The portal repeats SR's text under an identifier of its own, with area names and no codes. */
function createPortalVma({ incidents, sent, info: [info] }) {
  return createPortalRecord({
    id: Number(incidents.replace(/\D/g, "").slice(-9)),
    publishedAt: Date.parse(sent),
    headline: "Viktigt meddelande till allmänheten",
    paragraphs: info.description.split(/(?:\r?\n)+/),
    areas: info.area.map(({ areaDesc, geocode: [{ valueName }] }) =>
      valueName === "Sverige"
        ? ["Country", "Sverige"]
        : [AREA_TYPES[valueName], areaDesc.replace(/ \(.*/, "")],
    ),
  });
}

function getVmas({ state, getState }) {
  if (state.vmas) return state.vmas;
  const { alerts } = getState("sr");
  return alerts
    .filter((alert) => alert.status === "Actual")
    .filter((alert) => isUncancelledAlert(alert, alerts))
    .map(createPortalVma);
}

/** Krisinformation.se. `/vmas` mirrors SR's active VMAs while `state.vmas` is null. */
export const authority = {
  name: "krisinformation",
  urlVariables: { KRISINFORMATION_URL: "/v3" },
  createState: ({ now }) => ({ news: createNewsArticles(now), vmas: null }),
  routes: {
    "GET /v3/news": ({ state, request }) => filterByScope(state.news, request),
    "GET /v3/vmas": (context) =>
      filterByScope(getVmas(context), context.request),
  },
  recordings: {
    directory: "crisis",
    getCaptureTime: (records) =>
      findLatestTimestamp(
        records.map((record) => record.updated ?? record.Updated),
      ),
    createState: (news) => ({ news }),
  },
};
