import { SECOND_MS } from "@vardkase/domain/time.js";
import { runWithTimeout } from "~/lib/runWithTimeout";

export function parseTimestamp(text) {
  const timestamp = Date.parse(text);
  return Number.isNaN(timestamp) ? null : timestamp;
}

function readMetadata(headers) {
  const date = parseTimestamp(headers.get("date"));
  const changedAt = parseTimestamp(headers.get("x-changed-at"));
  if (date === null || changedAt === null) {
    throw new Error("Reply lacks the Date or X-Changed-At header of the relay");
  }
  return {
    etag: headers.get("etag"),
    fetchedAt: parseTimestamp(headers.get("x-fetched-at")),
    changedAt,
    sentAt: date + Number(headers.get("age")) * SECOND_MS,
    sourceStatus: headers.get("x-source-status"),
  };
}

// Content-Length is that of the compressed body, and Android removes it.
async function readTextWithProgress(response, onProgress) {
  const totalBytes = Number(response.headers.get("x-uncompressed-length"));
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parts = [];
  let receivedBytes = 0;
  for (;;) {
    const { done, value } = await reader.read();
    if (done) return parts.join("") + decoder.decode();
    parts.push(decoder.decode(value, { stream: true }));
    receivedBytes += value.length;
    onProgress(Math.min(receivedBytes / totalBytes, 1));
  }
}

async function readUnavailableStatus(response) {
  const { status } = await response.json();
  if (typeof status !== "string") {
    throw new Error("503 reply lacks the status field of the relay");
  }
  return status;
}

/**
 * Requests a dataset. Resolves to `{ metadata, text }`, where `text` is null if `etag` is
 * still current, or to `{ unavailableStatus }` if the relay has no data yet.
 * Rejects if the relay is unreachable or something else answers in its place.
 */
export function fetchDataset(services, name, { etag, timeoutMs, onProgress }) {
  const url = `${services.config.relayUrl}/v1/datasets/${name}`;
  const headers = etag ? { "If-None-Match": etag } : {};

  return runWithTimeout(async (signal) => {
    const response = await services.fetch(url, { headers, signal });
    if (response.status === 503) {
      return { unavailableStatus: await readUnavailableStatus(response) };
    }
    if (response.status !== 200 && response.status !== 304) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const metadata = readMetadata(response.headers);
    // iOS can answer a conditional request with its own stored 200.
    if (response.status === 304 || (etag && metadata.etag === etag)) {
      return { metadata, text: null };
    }
    const text = await (onProgress
      ? readTextWithProgress(response, onProgress)
      : response.text());
    return { metadata, text };
  }, timeoutMs);
}
