import { HOUR_MS } from "@vardkase/domain/time.js";

/** A wrong Retry-After header must not pause a source for longer than this. */
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** A failed request to an authority, or a response that cannot be published. */
export class SourceError extends Error {
  constructor(message, { status, retryAfterMs, responseText } = {}) {
    super(message);
    this.name = "SourceError";
    this.status = status;
    this.retryAfterMs =
      retryAfterMs && Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
    // Non-enumerable, so that it stays out of the logs: a reply can echo an API key.
    Object.defineProperty(this, "responseText", { value: responseText });
  }
}
