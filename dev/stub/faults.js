import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

const JSON_HEADERS = { "content-type": "application/json; charset=utf-8" };
const TRICKLE_INTERVAL_MS = 200;
const OVERSIZED_CHUNK = Buffer.alloc(1_000_000, " ");
const OVERSIZED_CHUNK_COUNT = 256;

/** Each fault writes a faulty reply to Node's `response`. `body` is the correct reply as a Buffer. */
export const FAULTS = {
  hang() {},
  trickle(response) {
    response.writeHead(200, JSON_HEADERS);
    const timer = setInterval(() => response.write(" "), TRICKLE_INTERVAL_MS);
    response.on("close", () => clearInterval(timer));
  },
  reset(response) {
    response.socket.resetAndDestroy();
  },
  "rate-limit"(response, { retryAfterSeconds = 120 }) {
    response.writeHead(429, { "retry-after": retryAfterSeconds }).end();
  },
  "server-error"(response) {
    response.writeHead(500).end("Internal Server Error");
  },
  html(response) {
    response
      .writeHead(200, { "content-type": "text/html; charset=utf-8" })
      .end("<!doctype html><title>Underhåll</title><p>Vi är snart tillbaka.");
  },
  truncated(response, { body }) {
    response
      .writeHead(200, JSON_HEADERS)
      .end(body.subarray(0, Math.floor(body.length / 2)));
  },
  "changed-schema"(response) {
    response
      .writeHead(200, JSON_HEADERS)
      .end(JSON.stringify({ apiVersion: 99, entries: [{ key: "a" }] }));
  },
  oversized(response, { body }) {
    const padding = Array(OVERSIZED_CHUNK_COUNT).fill(OVERSIZED_CHUNK);
    response.writeHead(200, JSON_HEADERS);
    // The client is expected to disconnect at its size limit.
    pipeline(Readable.from([...padding, body]), response).catch(() => {});
  },
};
