import { createHash } from "node:crypto";
import { compressBody } from "../http/compression.js";

const HASH_LENGTH = 16;

function getHash(json) {
  const digest = createHash("sha256").update(json).digest("base64url");
  return digest.slice(0, HASH_LENGTH);
}

/** Wraps the JSON of a source's private state. */
export function createStateDocument(json) {
  return { json, hash: getHash(json) };
}

/** Wraps the JSON that phones download, and starts its compression. */
export function createPayloadDocument(json, value = JSON.parse(json)) {
  const body = Buffer.from(json);
  return {
    json,
    value,
    hash: getHash(body),
    byteLength: body.length,
    bodies: compressBody(body),
  };
}

/** Returns the document for `value`: `previousDocument` itself if `value` is null or equal to it. */
export function updatePayloadDocument(previousDocument, value) {
  if (value === null || value === previousDocument?.value) {
    return previousDocument;
  }
  const json = JSON.stringify(value);
  return json === previousDocument?.json
    ? previousDocument
    : createPayloadDocument(json, value);
}
