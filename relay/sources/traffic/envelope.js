import { compileSchema } from "../shared/records.js";

const isEnvelope = compileSchema({
  type: "object",
  required: ["RESPONSE"],
  properties: {
    RESPONSE: {
      type: "object",
      required: ["RESULT"],
      properties: {
        RESULT: {
          type: "array",
          minItems: 1,
          items: {
            type: "object",
            properties: {
              Situation: { type: "array" },
              // The 19 digits exceed Number.MAX_SAFE_INTEGER, so a number would be rounded.
              INFO: {
                type: "object",
                properties: { LASTCHANGEID: { type: "string" } },
              },
              ERROR: {
                type: "object",
                properties: { MESSAGE: { type: "string" } },
              },
            },
            // An absent Situation means "no matches", but not beside a key that may have replaced it.
            anyOf: [
              { required: ["Situation"] },
              { propertyNames: { enum: ["INFO", "ERROR"] } },
            ],
          },
        },
      },
    },
  },
});

/** Returns `{ situations, lastChangeId, errorMessage }`, or null if `text` is not a Trafikverket response. */
export function parseEnvelope(text) {
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  if (!isEnvelope(json)) return null;

  const { Situation = [], INFO, ERROR } = json.RESPONSE.RESULT[0];
  return {
    situations: Situation,
    lastChangeId: INFO?.LASTCHANGEID ?? null,
    errorMessage: ERROR ? ERROR.MESSAGE || "ERROR without MESSAGE" : null,
  };
}
