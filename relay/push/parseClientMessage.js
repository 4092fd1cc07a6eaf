import Ajv from "ajv";

const isValidMessage = new Ajv().compile({
  type: "object",
  required: ["type", "topics"],
  properties: {
    type: { enum: ["subscribe", "unsubscribe"] },
    topics: { type: "array", items: { type: "string" } },
  },
});

/** Returns `{ type, topics }`, or null if `data` is not a valid client message. */
export function parseClientMessage(data) {
  try {
    const message = JSON.parse(data);
    return isValidMessage(message) ? message : null;
  } catch {
    return null;
  }
}
