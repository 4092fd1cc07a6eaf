import { getStockholmDate, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { createVmaAlert, createVmaCancel } from "../data/vmaMessages.js";
import {
  findLatestTimestamp,
  formatStockholmTimestamp,
} from "../timestamps.js";

export function isUncancelledAlert(message, alerts) {
  return !alerts.some(
    ({ msgType, incidents }) =>
      msgType === "Cancel" && incidents === message.incidents,
  );
}

function createBackgroundAlerts(now) {
  const endedAlert = createVmaAlert({
    sentAt: now - 5 * HOUR_MS,
    // One incident a day, so that restarts do not fill the feed with ended VMAs.
    serial: `${getStockholmDate(now).replaceAll("-", "")}000000I`,
    geocodes: ["2262"],
    description:
      "En tankbil har vält vid Vivsta och läcker gas. Räddningsledaren uppmanar alla inom 500 meter att gå inomhus och stänga dörrar, fönster och ventilation.\r\n\r\nLyssna på Sveriges Radio P4 Västernorrland för mer information.",
    englishDescription: null,
  });
  return [
    createVmaAlert({
      sentAt: now - 40 * MINUTE_MS,
      geocodes: ["1780"],
      description:
        "Det brinner i ett däcklager på Örsholmen i Karlstad och tät rök driver mot centrum. Räddningsledaren uppmanar alla i området att gå inomhus och stänga dörrar, fönster och ventilation.\r\n\r\nLyssna på Sveriges Radio P4 Värmland för mer information.",
      englishDescription:
        "A tyre warehouse at Örsholmen in Karlstad is on fire and thick smoke is drifting towards the centre. The incident commander urges everyone in the area to go indoors and close doors, windows and ventilation.\n\nListen to Sveriges Radio P4 Värmland for more information.",
    }),
    // SR drops a cancelled Alert. It stays here so that a new relay has an ended VMA's text.
    endedAlert,
    createVmaCancel(endedAlert, now - 3 * HOUR_MS),
  ];
}

/** Adds an Alert and returns it. `options` are those of createVmaAlert. */
function issueVma({ state, now }, options = {}) {
  const alert = createVmaAlert({ sentAt: now, ...options });
  state.alerts = [alert, ...state.alerts];
  return alert;
}

/** Replaces the Alert of `incidents` (default: the newest Alert) with its Cancel, and returns that. */
function endVma({ state, now }, incidents) {
  const alert = state.alerts.find(
    (message) =>
      isUncancelledAlert(message, state.alerts) &&
      (incidents === undefined || message.incidents === incidents),
  );
  if (!alert) throw new Error(`No active VMA matches ${incidents ?? "any"}`);
  const cancel = createVmaCancel(alert, now);
  state.alerts = [
    cancel,
    ...state.alerts.filter((message) => message.incidents !== alert.incidents),
  ];
  return cancel;
}

function createState({ scenario, now, previousState }) {
  // Without a Cancel, the relay would keep the previous scenario's VMAs for 2 minutes.
  const previousAlerts = previousState?.alerts ?? [];
  const cancels = previousAlerts
    .filter((message) => isUncancelledAlert(message, previousAlerts))
    .map((alert) => createVmaCancel(alert, now));
  const alerts = [
    ...(scenario === "vma" ? [createVmaAlert({ sentAt: now })] : []),
    ...(scenario === "no-warnings" ? [] : createBackgroundAlerts(now)),
    ...cancels,
    ...previousAlerts.filter(({ msgType }) => msgType === "Cancel"),
  ];
  return { timestamp: formatStockholmTimestamp(now), alerts };
}

/** Sveriges Radio's VMA API. */
export const authority = {
  name: "sr",
  urlVariables: { SR_VMA_URL: "/api/v3/alerts" },
  // SR sends no CORS header, but the dev entry reads this route from a browser.
  headers: { "access-control-allow-origin": "*" },
  createState,
  routes: { "GET /api/v3/alerts": ({ state }) => state },
  actions: { issueVma, endVma },
  recordings: {
    directory: "vma",
    getCaptureTime: (json) => findLatestTimestamp([json.timestamp]),
    createState: (json) => json,
  },
};
