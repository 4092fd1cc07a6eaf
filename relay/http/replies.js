export const JSON_CONTENT_TYPE = "application/json; charset=utf-8";

/** Phones keep a cache of their own. */
export const CACHE_HEADERS = { "cache-control": "no-store" };

/** The data is public. */
export const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-expose-headers": "*",
};

export function sendNotFound(reply, message) {
  return reply.code(404).send({ error: message });
}

const UNAVAILABLE_REASONS = {
  pending: "its first poll has not finished",
  error: "its source has failed",
  notConfigured: "its source is not configured",
};

/** Replies 503 for a dataset that has no data yet. */
export function sendUnavailable(reply, dataset) {
  const status = dataset.status === "ok" ? "pending" : dataset.status;
  return reply.code(503).send({
    error: `Dataset "${dataset.name}" has no data: ${UNAVAILABLE_REASONS[status]}`,
    status,
  });
}
