import { generateSituations } from "../data/generateSituations.js";
import { DEFAULT_SITUATIONS } from "../data/trafficScenario.js";
import { createSituation } from "../data/trafficSituation.js";
import { findLatestTimestamp } from "../timestamps.js";

const DATA_PATH = "/v2/data.json";
export const STUB_API_KEY = "stub-trafikverket-key";
// 19 digits like the real ones, so that a client that converts it to a number loses its position.
const FIRST_CHANGE_ID = 7_000_000_000_000_000_001n;

export function createEnvelope(result) {
  return { RESPONSE: { RESULT: [result] } };
}

function readAttribute(xml, name) {
  return new RegExp(` ${name}="([^"]*)"`).exec(xml)?.[1];
}

function findRefusal(query) {
  if (readAttribute(query, "authenticationkey") !== STUB_API_KEY) {
    return {
      status: 401,
      SOURCE: "Security",
      MESSAGE: "Invalid authentication",
    };
  }
  if (readAttribute(query, "namespace")?.toLowerCase() !== "road.trafficinfo") {
    return {
      status: 400,
      SOURCE: "Request",
      MESSAGE: "ObjectType 'Situation' does not exists.",
    };
  }
  const version = readAttribute(query, "schemaversion");
  if (version !== "1.6") {
    return {
      status: 400,
      SOURCE: "Request",
      MESSAGE: `Situation does not contain schemaversion ${version}.`,
    };
  }
  return null;
}

/** Returns `{ status, result }`. The situations after `state.pageSize` follow a 206. */
function createReply({ situations, pageSize }, query) {
  const refusal = findRefusal(query);
  if (refusal) {
    const { status, ...ERROR } = refusal;
    return { status, result: { ERROR } };
  }
  const changeId = BigInt(readAttribute(query, "changeid"));
  const startIndex = changeId === 0n ? 0 : Number(changeId - FIRST_CHANGE_ID);
  const page = situations.slice(
    startIndex,
    startIndex + (pageSize ?? Infinity),
  );
  const endIndex = startIndex + page.length;
  return {
    status: endIndex < situations.length ? 206 : 200,
    result: {
      Situation: page.length > 0 ? page : undefined,
      INFO: { LASTCHANGEID: String(FIRST_CHANGE_ID + BigInt(endIndex)) },
    },
  };
}

function answerQuery({ state, request, reply }) {
  const { status, result } =
    state.queuedReplies.shift() ?? createReply(state, request.body);
  reply.code(status);
  return createEnvelope(result);
}

function createSituations(optionsList, now) {
  return optionsList.map((options, index) =>
    createSituation({ id: index + 1, ...options, now }),
  );
}

/** Replaces all situations. Each element of `optionsList` holds options of createSituation. */
function setTrafficSituations({ state, now }, optionsList) {
  state.situations = createSituations(optionsList, now);
}

/** Replaces all situations with `scale` times a generated national response. */
function setTrafficScale({ state, now }, scale = 1) {
  state.situations = generateSituations({ now, scale });
}

const getSituations = (json) => json.RESPONSE.RESULT[0].Situation;

/** Trafikverket's Situation API. `queuedReplies` holds `{ status, result }` to send first. */
export const authority = {
  name: "trafikverket",
  urlVariables: { TRAFIKVERKET_URL: DATA_PATH },
  environment: { TRAFIKVERKET_API_KEY: STUB_API_KEY },
  createState: ({ now }) => ({
    situations: createSituations(DEFAULT_SITUATIONS, now),
    pageSize: null,
    queuedReplies: [],
  }),
  routes: { [`POST ${DATA_PATH}`]: answerQuery },
  actions: { setTrafficSituations, setTrafficScale },
  recordings: {
    directory: "traffic",
    getCaptureTime: (json) =>
      findLatestTimestamp(
        getSituations(json)
          .flatMap((situation) => situation.Deviation)
          .map((deviation) => deviation.VersionTime ?? deviation.StartTime),
      ),
    createState: (json) => ({ situations: getSituations(json) }),
  },
};
