import { SECOND_MS } from "@vardkase/domain/time.js";
import ky from "ky";
import { SourceError } from "./SourceError.js";

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const DEFAULT_MAX_BYTES = 10_000_000;

/** Parses a Retry-After header, which holds either seconds or an HTTP date. */
function parseRetryAfterMs(value) {
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * SECOND_MS
    : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

function getValidators(headers) {
  const etag = headers.get("etag");
  const lastModified = headers.get("last-modified");
  return etag || lastModified ? { etag, lastModified } : null;
}

async function readBody(response, maxBytes, signal) {
  const chunks = [];
  let byteCount = 0;
  const destination = new WritableStream({
    write(chunk) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new Error(`body exceeds maxBytes (${maxBytes})`);
      }
      chunks.push(chunk);
    },
  });
  await response.body?.pipeTo(destination, { signal });
  return Buffer.concat(chunks, byteCount);
}

/** Names a request in an error message, without its query string. */
function describeRequest(url, { method = "GET" }) {
  const { origin, pathname } = new URL(url);
  return `${method.toUpperCase()} ${origin}${pathname}`;
}

/**
 * Returns the client that sources use. `timeoutMs` and `maxBytes` cover the whole decompressed
 * body, no request is retried, and every failure rejects with a SourceError.
 */
export function createHttpClient({ userAgent }) {
  const client = ky.create({
    headers: { "user-agent": userAgent },
    retry: 0,
    throwHttpErrors: false,
    // The timeout of ky ends at the response headers.
    timeout: false,
  });

  async function sendRequest(url, options, signal) {
    const { method, body, searchParams, validators } = options;
    const { maxBytes = DEFAULT_MAX_BYTES } = options;
    const response = await client(url, {
      method,
      body,
      searchParams,
      signal,
      headers: {
        ...(validators?.etag && { "if-none-match": validators.etag }),
        ...(validators?.lastModified && {
          "if-modified-since": validators.lastModified,
        }),
        ...options.headers,
      },
    });
    const { status, headers } = response;

    if (status === 304 && validators) {
      return { status, isNotModified: true, validators, bytes: null };
    }
    if (!response.ok) {
      // The status and Retry-After matter even when the body is unreadable.
      const bytes = await readBody(response, maxBytes, signal).catch(() => "");
      throw new SourceError(
        `${describeRequest(url, options)} returned HTTP ${status}`,
        {
          status,
          retryAfterMs: parseRetryAfterMs(headers.get("retry-after")),
          responseText: bytes.toString(),
        },
      );
    }
    return {
      status,
      isNotModified: false,
      validators: getValidators(headers),
      bytes: await readBody(response, maxBytes, signal),
    };
  }

  async function requestBytes(url, options = {}) {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = options;
    // AbortSignal.any can lose a garbage-collected AbortSignal.timeout on Node 20.
    const controller = new AbortController();
    const forwardAbort = () => controller.abort(signal.reason);
    const timer = setTimeout(
      () => controller.abort(new Error(`exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    signal?.addEventListener("abort", forwardAbort);
    try {
      signal?.throwIfAborted();
      return await sendRequest(url, options, controller.signal);
    } catch (error) {
      if (error instanceof SourceError) throw error;
      const reason = error.cause?.message || error.message;
      throw new SourceError(
        `${describeRequest(url, options)} failed: ${reason}`,
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", forwardAbort);
    }
  }

  async function requestJson(url, options = {}) {
    const { bytes, ...result } = await requestBytes(url, {
      ...options,
      headers: { accept: "application/json", ...options.headers },
    });
    if (result.isNotModified) return { ...result, json: null };
    try {
      return { ...result, json: JSON.parse(new TextDecoder().decode(bytes)) };
    } catch {
      // The parser's own message quotes the body, which must stay out of the logs.
      throw new SourceError(
        `${describeRequest(url, options)} returned ${bytes.length} bytes that are not valid JSON`,
        { status: result.status },
      );
    }
  }

  return { requestBytes, requestJson };
}
