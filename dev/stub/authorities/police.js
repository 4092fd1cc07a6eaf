import { readFileSync } from "node:fs";
import { parsePoliceDatetime } from "../../../relay/sources/police/parseEvent.js";
import {
  createDefaultPoliceEvents,
  createPoliceEvent,
  formatPoliceDatetime,
  generatePoliceEvents,
} from "../data/policeEvents.js";
import { findLatestTimestamp } from "../timestamps.js";

const EVENTS_PATH = "/api/events";

function listEvents({ state, request, reply }) {
  const isAppNamed = request.headers["user-agent"]?.startsWith("Vardkase/");
  const status = isAppNamed ? state.status : 403;
  reply.code(status);
  return status === 200 ? state.events : { status };
}

/** Replaces all events. Each element of `optionsList` holds options of createPoliceEvent. */
function setPoliceEvents({ state, now }, optionsList) {
  state.events = optionsList.map((options, index) =>
    createPoliceEvent({ id: index + 1, ...options, now }),
  );
}

/** Replaces all events with `scale` times a generated national response. */
function setPoliceScale({ state, now }, scale = 1) {
  state.events = generatePoliceEvents({ now, scale });
}

function getCaptureTime(events) {
  return findLatestTimestamp(
    events.map((event) => parsePoliceDatetime(event.datetime)),
  );
}

function loadState(filePath, now) {
  const events = JSON.parse(readFileSync(filePath, "utf8"));
  const offsetMs = now - getCaptureTime(events);
  return {
    events: events.map((event) => ({
      ...event,
      datetime: formatPoliceDatetime(
        Date.parse(parsePoliceDatetime(event.datetime)) + offsetMs,
      ),
    })),
  };
}

/** Polisen's events. It refuses a request whose User-Agent does not name the app. */
export const authority = {
  name: "police",
  urlVariables: { POLICE_URL: EVENTS_PATH },
  createState: ({ now }) => ({
    events: createDefaultPoliceEvents(now),
    status: 200,
  }),
  routes: { [`GET ${EVENTS_PATH}`]: listEvents },
  actions: { setPoliceEvents, setPoliceScale },
  recordings: { directory: "police", getCaptureTime, loadState },
};
