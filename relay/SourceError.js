/** A failed request to an authority, or a response that cannot be published. */
export class SourceError extends Error {
  constructor(
    message,
    { status, retryAfterMs, responseText, ...options } = {},
  ) {
    super(message, options);
    this.name = "SourceError";
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    // Non-enumerable, so that it stays out of the logs: a reply can echo an API key.
    Object.defineProperty(this, "responseText", { value: responseText });
  }
}
